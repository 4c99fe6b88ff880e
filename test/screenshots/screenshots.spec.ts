import { test } from '@playwright/test';

import { PREVIEW_URL } from '../../dev/previewServer';
import { groupBy } from '../../domain/collections';
import { seedBackend } from '../e2e/backend';
import { captureScene, VARIANTS } from './captureScene';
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

for (const [startTime, scenes] of groupBy(allScenes, (scene) => scene.startTime ?? 'group-stage')) {
  test.describe(startTime, () => {
    test.beforeAll(() => seedBackend(startTime));

    for (const scene of scenes) {
      for (const variantName of Object.keys(VARIANTS)) {
        test(`${scene.name}.${variantName}`, ({ browser }) =>
          captureScene(scene, variantName, { browser, appUrl: PREVIEW_URL }));
      }
    }
  });
}
