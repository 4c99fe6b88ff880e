// PLACEHOLDER: the owner replaces this file.
export class FakeBilling {}
