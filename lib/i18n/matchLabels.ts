import type { TFunction } from 'i18next';

import { parseSlot } from '../../domain/bracket/slot';
import { formatScore, type Match } from '../../domain/tournament/match';
import { formatMatchMinute } from '../../domain/tournament/matchEvent';
import type { TeamResult } from '../../domain/tournament/teamResults';

/** `Group C` or `Quarter-final`. */
export function formatStageLabel({ stage, group }: Match, t: TFunction): string {
  return group ? t('common.group', { group }) : t(`common.stages.${stage}`);
}

/** `Group C` or `Quarters`. */
export function formatShortStageLabel({ stage, group }: Match, t: TFunction): string {
  return group ? t('common.group', { group }) : t(`common.shortStages.${stage}`);
}

/** Describes a knockout slot: `1A` is `Winner Group A`. */
export function formatSlotLabel(slotCode: string, t: TFunction): string {
  const slot = parseSlot(slotCode);
  if (!slot) return t('common.toBeDecided');
  switch (slot.kind) {
    case 'GROUP_RANK':
      return t(slot.rank === 1 ? 'common.slots.groupWinner' : 'common.slots.groupRunnerUp', {
        group: slot.group,
      });
    case 'THIRD_PLACED':
      return t('common.slots.thirdPlace', { groups: slot.groups.join('/') });
    case 'WINNER':
      return t('common.slots.matchWinner', { number: slot.matchNumber });
    case 'LOSER':
      return t('common.slots.matchLoser', { number: slot.matchNumber });
  }
}

/** The score of `match` from one team's side: `2–1`, or `1–1 (pens)` after a shoot-out. */
export function formatResultScore(match: Match, result: TeamResult, t: TFunction): string {
  const score = formatScore({ home: result.goalsFor, away: result.goalsAgainst });
  return match.shootoutScore ? t('common.form.shootoutScore', { score }) : score;
}

function formatLiveStatus(match: Match, t: TFunction): string {
  if (match.matchPeriod === 'SHOOTOUT') return t('common.status.shootout');
  if (match.matchPeriod === 'EXTRA_TIME_BREAK') return t('common.status.extraTimeBreak');
  if (match.minute === null) return t('common.live');
  return formatMatchMinute(match.minute, match.addedMinute);
}

/** `44'`, `HT`, `FT`, `AET` or `Pens 3–4`; null for a SCHEDULED match. */
export function formatShortStatus(match: Match, t: TFunction): string | null {
  if (match.status === 'SCHEDULED') return null;
  if (match.status === 'POSTPONED') return t('common.status.postponed');
  if (match.status === 'CANCELLED') return t('common.status.cancelled');
  if (match.status === 'HALFTIME') return t('common.status.halfTimeShort');
  if (match.shootoutScore) {
    return t('common.status.shootoutScoreShort', { score: formatScore(match.shootoutScore) });
  }
  if (match.status === 'LIVE') return formatLiveStatus(match, t);
  return t(match.hasExtraTime ? 'common.status.extraTimeShort' : 'common.status.fullTimeShort');
}

/** The status without abbreviations; null for a SCHEDULED match. */
export function formatLongStatus(match: Match, t: TFunction): string | null {
  if (match.status === 'HALFTIME') return t('common.status.halfTime');
  if (match.status !== 'FINISHED') return formatShortStatus(match, t);
  if (match.shootoutScore) {
    return t('common.status.shootoutScore', { score: formatScore(match.shootoutScore) });
  }
  return t(match.hasExtraTime ? 'common.status.extraTime' : 'common.status.fullTime');
}
