/** Restarts the app with a storage entry that selects the behaviour of a fake service. */
export async function reloadWithStorage(page, key, value) {
  await page.evaluate((entry) => localStorage.setItem(entry.key, entry.value), { key, value });
  await page.reload({ timeout: 120_000 });
}
