import { onSchedule } from 'firebase-functions/scheduler';

import type { FunctionGroup } from '../common/functionGroup';
import { runScheduledRefresh } from './scheduledRefresh';
import type { TournamentFeed } from './TournamentFeed';

export interface TournamentServices {
  tournamentFeed: TournamentFeed;
}

export function createTournamentFunctions({ tournamentFeed }: TournamentServices): FunctionGroup {
  return {
    refreshTournament: onSchedule(
      { schedule: '* * * * *', timeoutSeconds: 120, memory: '512MiB' },
      ({ scheduleTime }) => runScheduledRefresh(tournamentFeed, Date.parse(scheduleTime)),
    ),
  };
}
