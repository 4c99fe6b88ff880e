import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../../components/Icon';
import { formatScore, type Match, type Score } from '../../../domain/tournament/match';
import type { MatchDetails } from '../../../domain/tournament/matchDetails';
import { useAppSelector } from '../../../hooks/useStore';
import { selectPlayersById } from '../../../store/tournament';
import { TimelineRow } from './TimelineRow';
import { TimelineHeading, TimelineSection } from './TimelineSection';

interface ShootoutCardProps {
  match: Match;
  kicks: MatchDetails['shootout'];
}

function countScoredKicks(kicks: MatchDetails['shootout'], match: Match): Score {
  const scoredKicks = kicks.filter(({ isScored }) => isScored);
  const homeCount = scoredKicks.filter(({ teamId }) => teamId === match.homeTeamId).length;
  return { home: homeCount, away: scoredKicks.length - homeCount };
}

/** The shoot-out kick by kick, newest first. */
export function ShootoutCard({ match, kicks }: ShootoutCardProps): ReactElement {
  const { t } = useTranslation();
  const playersById = useAppSelector(selectPlayersById);

  const rows = kicks.map(({ teamId, playerId, isScored }, index) => {
    const playerName = playersById[playerId]?.name ?? '';
    const outcome = t(isScored ? 'matches.shootout.scored' : 'matches.shootout.missed');
    const score = formatScore(countScoredKicks(kicks.slice(0, index + 1), match));
    return (
      <TimelineRow
        key={index}
        isHome={teamId === match.homeTeamId}
        marker={String(Math.floor(index / 2) + 1)}
        icon={
          <Icon
            name={isScored ? 'checkmark-circle' : 'close-circle'}
            color={isScored ? 'live' : 'error'}
          />
        }
        title={playerName}
        subtitle={isScored ? null : outcome}
        score={isScored ? score : null}
        playerId={playerId}
        accessibilityLabel={`${playerName}, ${outcome}, ${score}`}
      />
    );
  });

  return (
    <TimelineSection>
      <TimelineHeading
        title={t('matches.shootout.title', { score: formatScore(countScoredKicks(kicks, match)) })}
      />
      {rows.reverse()}
    </TimelineSection>
  );
}
