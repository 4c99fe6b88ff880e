// PLACEHOLDER: the owner replaces this file.
export type AdSource = object;
