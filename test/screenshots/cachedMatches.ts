import { restartApp } from './sceneSteps';

/** Restarts with `fieldsByMatchId` in the cached matches. A sync keeps them unless `cursor` is 0. */
export async function restartWithCachedMatches({ page }, fieldsByMatchId, cursor) {
  await page.waitForFunction("localStorage['noventa.matches']");
  await page.addInitScript(
    (changes) => {
      const entry = JSON.parse(localStorage['noventa.matches']);
      for (const [matchId, fields] of Object.entries(changes.fieldsByMatchId)) {
        Object.assign(entry.value.documentsById[matchId], fields);
      }
      entry.value.cursor = changes.cursor ?? entry.value.cursor;
      localStorage['noventa.matches'] = JSON.stringify(entry);
    },
    { fieldsByMatchId, cursor },
  );
  await restartApp({ page });
  await page.getByRole('button').first().waitFor();
}

/** Gives matches a status that the real tournament never had. */
export function restartWithUnplayedMatches(context) {
  return restartWithCachedMatches(context, {
    M053: { status: 'POSTPONED', isKickoffConfirmed: false },
    M054: { status: 'CANCELLED' },
  });
}
