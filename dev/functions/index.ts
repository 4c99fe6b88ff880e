import { initializeApp } from 'firebase-admin/app';

import { createFunctions } from '../../functions/src/createFunctions';
import { cloudTaskQueue } from '../../functions/src/common/taskQueue';
import { createDevAccountServices } from './accounts/devServices';
import { createDevAssistantServices } from './assistant/devServices';
import { createDevNotificationServices } from './notifications/devServices';
import { createDevPremiumServices } from './premium/devServices';
import { createDevTournamentServices } from './tournament/devServices';

initializeApp();

export = createFunctions({
  taskQueue: cloudTaskQueue,
  ...createDevTournamentServices(),
  ...createDevAccountServices(),
  ...createDevNotificationServices(),
  ...createDevAssistantServices(),
  ...createDevPremiumServices(),
});
