import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { EmptyState } from '../../../components/EmptyState';
import { getTeamId, isMatchUpcoming, type Match, SIDES } from '../../../domain/tournament/match';
import type { MatchContent } from '../../../store/matchContent';
import { Bench } from './Bench';
import { Pitch } from './Pitch';

interface LineupsTabProps {
  match: Match;
  content: MatchContent;
}

export function LineupsTab({ match, content: { details, events } }: LineupsTabProps): ReactElement {
  const { t } = useTranslation();
  const lineups = details?.lineups;
  if (!lineups) {
    const reason = isMatchUpcoming(match) ? 'pending' : 'unavailable';
    return (
      <EmptyState
        illustration="shirt"
        title={t(`matches.lineups.${reason}.title`)}
        message={t(`matches.lineups.${reason}.message`)}
      />
    );
  }
  return (
    <>
      <Pitch match={match} lineups={lineups} events={events} />
      <AppText variant="footnote" color="textMuted" align="center">
        {t('matches.lineups.caption')}
      </AppText>
      {SIDES.map((side) => (
        <Bench
          key={side}
          teamId={getTeamId(match, side)}
          side={side}
          lineup={lineups[side]}
          events={events}
        />
      ))}
    </>
  );
}
