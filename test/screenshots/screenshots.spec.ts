import { test } from '@playwright/test';

import { PREVIEW_URL } from '../../dev/previewServer';
import { groupBy } from '../../domain/collections';
import { seedBackend } from '../e2e/backend';
import { captureScene, readTournamentEntries, VARIANTS } from './captureScene';
import { scenes as accountScenes } from './scenes/accounts';
import { scenes as assistantScenes } from './scenes/assistant';
import { scenes as matchScenes } from './scenes/matches';
import { scenes as notificationScenes } from './scenes/notifications';
import { scenes as poolScenes } from './scenes/pools';
import { scenes as premiumScenes } from './scenes/premium';
import { scenes as reportScenes } from './scenes/reports';
import { scenes as standingsScenes } from './scenes/standings';

const allScenes = [
  ...matchScenes,
  ...standingsScenes,
  ...poolScenes,
  ...assistantScenes,
  ...reportScenes,
  ...accountScenes,
  ...notificationScenes,
  ...premiumScenes,
];

// A signed-in user's language is stored in the profile, so only one can be captured at a time.
function getVariantBatches({ userId }) {
  const variantNames = Object.keys(VARIANTS);
  if (!userId) return [variantNames];
  return groupBy(variantNames, (name) => VARIANTS[name].language).values();
}

for (const [startTime, scenes] of groupBy(allScenes, (scene) => scene.startTime ?? 'group-stage')) {
  test.describe(startTime, () => {
    let tournamentEntries;

    test.beforeAll(async ({ browser }) => {
      await seedBackend(startTime);
      tournamentEntries = await readTournamentEntries(browser, PREVIEW_URL);
    });

    for (const scene of scenes) {
      test(scene.name, async ({ browser }) => {
        for (const variantNames of getVariantBatches(scene)) {
          await Promise.all(
            variantNames.map((name) =>
              captureScene(scene, name, { browser, appUrl: PREVIEW_URL, tournamentEntries }),
            ),
          );
        }
      });
    }
  });
}
