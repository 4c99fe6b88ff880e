// PLACEHOLDER: the owner replaces this file.
export type PushGateway = object;
