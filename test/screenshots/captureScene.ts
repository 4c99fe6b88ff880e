import { randomUUID } from 'node:crypto';

import { deleteApp } from 'firebase/app';
import { inMemoryPersistence, signInWithCustomToken } from 'firebase/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { createEmulatorClient } from '../../dev/app/emulatorClient';
import { DEV_PROJECT_ID, LOOPBACK_HOST } from '../../dev/emulators';
import { createI18n } from '../../lib/i18n/createI18n';

const SETTLE_DELAY_MS = 1500;
const TOURNAMENT_KEYS = [
  'noventa.teams',
  'noventa.players',
  'noventa.matches',
  'noventa.standings',
  'noventa.sync',
];

export const VARIANTS = {
  dark: { language: 'en', colorScheme: 'dark', viewport: { width: 390, height: 844 } },
  light: { language: 'en', colorScheme: 'light', viewport: { width: 390, height: 844 } },
  pt: { language: 'pt', colorScheme: 'dark', viewport: { width: 320, height: 640 } },
  es: { language: 'es', colorScheme: 'light', viewport: { width: 320, height: 640 } },
};

async function createAuthStorageEntry(userId) {
  const { auth } = createEmulatorClient({
    host: LOOPBACK_HOST,
    projectId: DEV_PROJECT_ID,
    persistence: inMemoryPersistence,
    appName: randomUUID(),
  });
  const { user } = await signInWithCustomToken(auth, JSON.stringify({ uid: userId }));
  const name = `firebase:authUser:${auth.config.apiKey}:[DEFAULT]`;
  const value = JSON.stringify(user);
  await deleteApp(auth.app);
  return { name, value };
}

async function createStorageEntries({ userId, isFirstLaunch }, { language }) {
  const settings = { language, theme: 'auto', hasCompletedOnboarding: !isFirstLaunch };
  const entry = {
    name: 'noventa.settings',
    value: JSON.stringify({ version: 1, value: settings }),
  };
  if (!userId) return [entry];
  await getFirestore().doc(`users/${userId}`).update({ language, theme: 'auto' });
  return [entry, await createAuthStorageEntry(userId)];
}

/** Syncs the tournament once and returns its cache entries, so that each scene starts warm. */
export async function readTournamentEntries(browser, appUrl) {
  const page = await browser.newPage();
  await page.goto(appUrl);
  await page.waitForFunction((keys) => keys.every((key) => localStorage[key]), TOURNAMENT_KEYS);
  const { origins } = await page.context().storageState();
  await page.close();
  return origins[0].localStorage.filter(({ name }) => TOURNAMENT_KEYS.includes(name));
}

/**
 * Saves `screenshots/<scene.name>.<variantName>.png`. A scene has these fields:
 *
 * - `name`, and the deep link `path`.
 * - `startTime`: the replay preset. The default is `group-stage`.
 * - `userId`: a test login. The default is a guest.
 * - `isFirstLaunch`: shows Onboarding.
 * - `isFirestoreBlocked`: Firestore never answers, which gives the loading and error states.
 * - `prepare({ page, t })`: the steps from the opened link to the state.
 */
export async function captureScene(scene, variantName, { browser, appUrl, tournamentEntries }) {
  const variant = VARIANTS[variantName];
  const localStorage = await createStorageEntries(scene, variant);
  if (!scene.isFirestoreBlocked) localStorage.push(...tournamentEntries);
  const context = await browser.newContext({
    viewport: variant.viewport,
    colorScheme: variant.colorScheme,
    deviceScaleFactor: 2,
    hasTouch: true,
    isMobile: true,
    reducedMotion: 'reduce',
    storageState: { cookies: [], origins: [{ origin: appUrl, localStorage }] },
  });
  try {
    const page = await context.newPage();
    page.on('pageerror', (error) => console.error(`${scene.name}: ${error.message}`));
    if (scene.isFirestoreBlocked) await page.route(/google\.firestore/, () => {});
    await page.goto(`${appUrl}/${scene.path}`, { timeout: 120_000 });
    await page.locator('[role=button], [role=tab]').first().waitFor({ state: 'attached' });
    if (scene.userId && !scene.isFirestoreBlocked) {
      await page.waitForFunction("localStorage['noventa.session']");
    }
    await scene.prepare?.({ page, t: createI18n(variant.language).t });
    await page.waitForTimeout(SETTLE_DELAY_MS);
    await page.screenshot({ path: `screenshots/${scene.name}.${variantName}.png` });
  } finally {
    await context.close();
  }
}
