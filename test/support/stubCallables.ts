/**
 * Answers the app's requests to the callables named in `handlersByName`. A handler that throws a
 * DomainError fails the call with its code. Returns the spy, which the test restores.
 */
export function stubCallables(handlersByName) {
  const originalFetch = globalThis.fetch;
  return jest.spyOn(globalThis, 'fetch').mockImplementation(async (url, init) => {
    const handleRequest = handlersByName[String(url).split('/').at(-1)];
    if (!handleRequest) return originalFetch(url, init);
    try {
      return Response.json({ result: (await handleRequest(JSON.parse(init.body).data)) ?? null });
    } catch ({ code }) {
      const error = { status: 'FAILED_PRECONDITION', details: { code } };
      return Response.json({ error }, { status: 400 });
    }
  });
}
