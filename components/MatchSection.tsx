import type { ComponentProps, ReactElement } from 'react';

import { MatchListCard } from './MatchListCard';
import { SectionHeader } from './SectionHeader';

type MatchSectionProps = ComponentProps<typeof SectionHeader> &
  ComponentProps<typeof MatchListCard>;

/** A titled list of matches. Renders nothing when `matches` is empty. */
export function MatchSection({
  title,
  link,
  matches,
  hasDates,
}: MatchSectionProps): ReactElement | null {
  if (matches.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} link={link} />
      <MatchListCard matches={matches} hasDates={hasDates} />
    </>
  );
}
