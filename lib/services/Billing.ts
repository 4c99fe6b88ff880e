// PLACEHOLDER: the owner replaces this file.
export type Billing = object;
