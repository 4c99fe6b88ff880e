const RELOAD_TIMEOUT_MS = 120_000;
const CORS_HEADERS = { 'Access-Control-Allow-Origin': '*' };

export async function goOffline({ page }) {
  // The browser preview downloads the flags that a phone has in its bundle.
  await page.waitForFunction(
    '[...document.images].every((image) => !image.offsetParent || image.complete)',
  );
  await page.context().setOffline(true);
}

export function getButton({ page, t }, translationKey, values) {
  return page.getByRole('button', { name: t(translationKey, values), exact: true });
}

export function pressButton(context, translationKey, values) {
  return getButton(context, translationKey, values).click();
}

export function selectTab({ page, t }, translationKey) {
  return page.getByRole('tab', { name: t(translationKey), exact: true }).click();
}

export function waitForProfile({ page }) {
  return page.waitForFunction("localStorage['noventa.session']?.includes('poolIds')");
}

/** Firestore answers no later request. */
export function stallFirestore({ page }) {
  return page.route(/google\.firestore/, () => {});
}

export function stallCallable({ page }, functionName) {
  return page.route(`**/${functionName}`, () => {});
}

/** Fails each request with a network error. */
export function abortCallable({ page }, functionName) {
  return page.route(`**/${functionName}`, (route) => route.abort());
}

/** `response` holds the options of Playwright's `route.fulfill`. */
export function answerCallable({ page }, functionName, response) {
  return page.route(`**/${functionName}`, (route) =>
    route.fulfill({ headers: CORS_HEADERS, ...response }),
  );
}

export function buildCallableError(code) {
  return { error: { status: 'FAILED_PRECONDITION', message: code, details: { code } } };
}

export function rejectCallable(context, functionName, code) {
  return answerCallable(context, functionName, { status: 400, json: buildCallableError(code) });
}

export function restartApp({ page }) {
  return page.reload({ timeout: RELOAD_TIMEOUT_MS });
}

/** The entry holds a persisted slice, or selects the behaviour of a fake service. */
export async function restartWithStorageEntry({ page }, key, value) {
  await page.evaluate((entry) => localStorage.setItem(entry.key, entry.value), { key, value });
  await restartApp({ page });
}
