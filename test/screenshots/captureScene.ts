import { randomUUID } from 'node:crypto';

import { getFirestore } from 'firebase-admin/firestore';
import { deleteApp } from 'firebase/app';
import { inMemoryPersistence, signInWithCustomToken } from 'firebase/auth';

import { createEmulatorClient } from '../../dev/app/emulatorClient';
import { DEV_PROJECT_ID, LOOPBACK_HOST } from '../../dev/emulators';
import { createI18n } from '../../lib/i18n/createI18n';

const SETTLE_DELAY_MS = 1500;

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
export async function captureScene(scene, variantName, { browser, appUrl }) {
  const variant = VARIANTS[variantName];
  const localStorage = await createStorageEntries(scene, variant);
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
    if (!scene.isFirestoreBlocked) await page.waitForFunction("localStorage['noventa.players']");
    await scene.prepare?.({ page, t: createI18n(variant.language).t });
    await page.waitForTimeout(SETTLE_DELAY_MS);
    await page.screenshot({ path: `screenshots/${scene.name}.${variantName}.png` });
  } finally {
    await context.close();
  }
}
