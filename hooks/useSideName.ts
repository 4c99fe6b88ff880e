import { useTranslation } from 'react-i18next';

import { getTeamId, type Match, type Side } from '../domain/tournament/match';
import { formatSlotLabel } from '../lib/i18n/matchLabels';
import { useTeamName } from './useTeamName';

/** The team's name or, while it is undecided, its origin: `Winner Group A`. */
export function useSideName(match: Match, side: Side): string {
  const { t } = useTranslation();
  const teamId = getTeamId(match, side);
  const teamName = useTeamName(teamId);
  const slotCode = side === 'home' ? match.homeSlot : match.awaySlot;
  return teamId === null && slotCode !== null ? formatSlotLabel(slotCode, t) : teamName;
}
