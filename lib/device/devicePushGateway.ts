// PLACEHOLDER: the owner replaces this file.
export function createDevicePushGateway(): object {
  return {};
}
