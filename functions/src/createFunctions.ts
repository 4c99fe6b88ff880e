import { type AccountServices, createAccountFunctions } from './accounts/createAccountFunctions';
import {
  type AssistantServices,
  createAssistantFunctions,
} from './assistant/createAssistantFunctions';
import type { FunctionGroup } from './common/functionGroup';
import { createModerationFunctions } from './moderation/createModerationFunctions';
import {
  createNotificationFunctions,
  type NotificationServices,
} from './notifications/createNotificationFunctions';
import { createPoolFunctions, type PoolServices } from './pools/createPoolFunctions';
import { createPremiumFunctions, type PremiumServices } from './premium/createPremiumFunctions';
import { createReportFunctions, type ReportServices } from './reports/createReportFunctions';
import {
  createTournamentFunctions,
  type TournamentServices,
} from './tournament/createTournamentFunctions';

type FunctionServices = TournamentServices &
  AccountServices &
  PoolServices &
  NotificationServices &
  AssistantServices &
  PremiumServices &
  ReportServices;

export function createFunctions(services: FunctionServices): FunctionGroup {
  return {
    ...createTournamentFunctions(services),
    ...createAccountFunctions(services),
    ...createPoolFunctions(services),
    ...createModerationFunctions(),
    ...createNotificationFunctions(services),
    ...createAssistantFunctions(services),
    ...createPremiumFunctions(services),
    ...createReportFunctions(services),
  };
}
