// PLACEHOLDER: the owner replaces this file.
export const unavailableBilling = {};
