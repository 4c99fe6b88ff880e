import { initializeApp } from 'firebase-admin/app';

import { createAccountServices } from './accounts/productionServices';
import { createAssistantServices } from './assistant/productionServices';
import { createNotificationServices } from './notifications/productionServices';
import { createPremiumServices } from './premium/productionServices';
import { createTournamentServices } from './tournament/productionServices';
import { createFunctions } from './createFunctions';
import { cloudTaskQueue } from './common/taskQueue';

initializeApp();

export = createFunctions({
  taskQueue: cloudTaskQueue,
  ...createTournamentServices(),
  ...createAccountServices(),
  ...createNotificationServices(),
  ...createAssistantServices(),
  ...createPremiumServices(),
});
