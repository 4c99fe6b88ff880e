import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EventIcon } from '../../../components/EventIcon';
import { formatScore, type Score } from '../../../domain/tournament/match';
import {
  formatMatchMinute,
  isGoalEvent,
  type MatchEvent,
} from '../../../domain/tournament/matchEvent';
import { useAppSelector } from '../../../hooks/useStore';
import { useTeamName } from '../../../hooks/useTeamName';
import { selectPlayer } from '../../../store/tournament';
import { TimelineRow } from './TimelineRow';

interface EventRowProps {
  event: MatchEvent;
  isHome: boolean;
  score: Score;
}

function useEventSubtitle(event: MatchEvent): string | null {
  const { t } = useTranslation();
  const assistPlayer = useAppSelector((state) => selectPlayer(state, event.assistPlayerId));
  const replacedPlayer = useAppSelector((state) => selectPlayer(state, event.replacedPlayerId));
  if (event.type === 'OWN_GOAL' || event.type === 'PENALTY_GOAL')
    return t(`matches.events.${event.type}`);
  if (event.detail === 'SECOND_YELLOW') return t('matches.timeline.secondYellow');
  if (assistPlayer) return t('matches.timeline.assist', { player: assistPlayer.name });
  if (replacedPlayer) return t('matches.timeline.replaces', { player: replacedPlayer.name });
  return null;
}

export function EventRow({ event, isHome, score }: EventRowProps): ReactElement {
  const { t } = useTranslation();
  const teamName = useTeamName(event.teamId);
  const subtitle = useEventSubtitle(event);
  const minute = formatMatchMinute(event.minute, event.addedMinute);
  const isGoal = isGoalEvent(event);
  const title = event.playerName || (isGoal ? teamName : t('matches.timeline.teamStaff'));
  const scoreText = isGoal ? formatScore(score) : null;
  const labelParts = new Set([
    minute,
    t(`matches.events.${event.type}`),
    title,
    teamName,
    subtitle,
    scoreText,
  ]);

  return (
    <TimelineRow
      isHome={isHome}
      marker={minute}
      icon={<EventIcon type={event.type} />}
      title={title}
      subtitle={subtitle}
      score={scoreText}
      isHighlighted={isGoal}
      playerId={event.playerId}
      accessibilityLabel={[...labelParts].filter((part) => part !== null).join(', ')}
    />
  );
}
