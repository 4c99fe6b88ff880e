import { initializeApp } from 'firebase-admin/app';

import { createAccountServices } from './accounts/productionServices';
import { createAssistantServices } from './assistant/productionServices';
import { cloudTaskQueue } from './common/taskQueue';
import { createFunctions } from './createFunctions';
import { createNotificationServices } from './notifications/productionServices';
import { createPremiumServices } from './premium/productionServices';
import { createTournamentServices } from './tournament/productionServices';

initializeApp();

export = createFunctions({
  taskQueue: cloudTaskQueue,
  ...createTournamentServices(),
  ...createAccountServices(),
  ...createNotificationServices(),
  ...createAssistantServices(),
  ...createPremiumServices(),
});
