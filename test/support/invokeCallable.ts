/** Runs a callable's handler in this process. Without `userId` the caller is a guest. */
export function invokeCallable(callable, data, options = {}) {
  const { userId, clientAddress = '203.0.113.1', response } = options;
  const request = {
    data,
    auth: userId ? { uid: userId, token: {} } : undefined,
    rawRequest: { headers: { 'x-forwarded-for': clientAddress } },
    acceptsStreaming: response !== undefined,
  };
  return callable.run(request, response);
}
