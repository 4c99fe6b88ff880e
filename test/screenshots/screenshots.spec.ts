import { expect, test } from '@playwright/test';
import { limitAsync } from 'es-toolkit';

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

const CONCURRENT_SCENE_COUNT = 5;

const sceneNamePattern = new RegExp(process.env.SCENES ?? '');
const selectedScenes = allScenes.filter(({ name }) => sceneNamePattern.test(name));
const scenesByStartTime = groupBy(selectedScenes, (scene) => scene.startTime ?? 'group-stage');
const captureSceneWithLimit = limitAsync(captureScene, CONCURRENT_SCENE_COUNT);

for (const [startTime, scenes] of scenesByStartTime) {
  test(`captures the scenes at ${startTime}`, async ({ browser }) => {
    test.setTimeout(0);
    await seedBackend(startTime);
    const tournamentEntries = await readTournamentEntries(browser, PREVIEW_URL);
    const options = { browser, appUrl: PREVIEW_URL, tournamentEntries };

    // A signed-in user's language is stored in the profile, so variants run one after another.
    for (const variantName of Object.keys(VARIANTS)) {
      await Promise.all(
        scenes.map((scene) => {
          const capture = captureSceneWithLimit(scene, variantName, options);
          return expect.soft(capture, `${scene.name}.${variantName}`).resolves.toBeUndefined();
        }),
      );
    }
  });
}
