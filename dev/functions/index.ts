import { cloudTaskQueue } from '../../functions/src/common/taskQueue';
import { createFunctions } from '../../functions/src/createFunctions';
import { initializeDevAdminApp } from '../adminApp';
import { createDevAccountServices } from './accounts/devServices';
import { createDevAssistantServices } from './assistant/devServices';
import { createDevNotificationServices } from './notifications/devServices';
import { createDevPremiumServices } from './premium/devServices';
import { createDevTournamentServices } from './tournament/devServices';

initializeDevAdminApp();

export = createFunctions({
  taskQueue: cloudTaskQueue,
  ...createDevTournamentServices(),
  ...createDevAccountServices(),
  ...createDevNotificationServices(),
  ...createDevAssistantServices(),
  ...createDevPremiumServices(),
});
