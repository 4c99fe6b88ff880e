import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormCard } from '../../../components/FormCard';
import { GroupTable } from '../../../components/GroupTable';
import { MatchSection } from '../../../components/MatchSection';
import { getMatchNumber, parseSlot } from '../../../domain/bracket/slot';
import type { Match } from '../../../domain/tournament/match';
import { useAppSelector } from '../../../hooks/useStore';
import { selectMatches } from '../../../store/tournament';

/** The matches and group tables from which the undecided teams of `match` will come. */
function SlotSources({ match }: { match: Match }): ReactElement {
  const { t } = useTranslation();
  const matches = useAppSelector(selectMatches);
  const slots = [
    match.homeTeamId === null ? parseSlot(match.homeSlot) : null,
    match.awayTeamId === null ? parseSlot(match.awaySlot) : null,
  ].filter((slot) => slot !== null);
  const matchNumbers = slots.flatMap((slot) => ('matchNumber' in slot ? slot.matchNumber : []));
  const groups = slots.flatMap((slot) => ('group' in slot ? slot.group : []));

  return (
    <>
      <MatchSection
        title={t('matches.sourceMatches')}
        matches={matches.filter(({ id }) => matchNumbers.includes(getMatchNumber(id)))}
        hasDates
      />
      {groups.map((group) => (
        <GroupTable key={group} group={group} />
      ))}
    </>
  );
}

export function MatchPreview({ match }: { match: Match }): ReactElement {
  const { homeTeamId, awayTeamId, group } = match;
  if (homeTeamId === null || awayTeamId === null) return <SlotSources match={match} />;
  return (
    <>
      <FormCard match={match} />
      {group !== null && <GroupTable group={group} highlightedTeamIds={[homeTeamId, awayTeamId]} />}
    </>
  );
}
