import { parseSlot } from '../../../../domain/bracket/slot';
import {
  formatScore,
  getRunningScore,
  getTeamId,
  type Match,
  type Side,
} from '../../../../domain/tournament/match';
import { formatMatchMinute } from '../../../../domain/tournament/matchEvent';
import type { FactScope } from './factScope';

function formatSide({ getLabel, getTeamName }: FactScope, match: Match, side: Side): string {
  const teamId = getTeamId(match, side);
  const slot = parseSlot(side === 'home' ? match.homeSlot : match.awaySlot);
  if (teamId !== null || slot === null) return getTeamName(teamId);
  if (slot.kind === 'GROUP_RANK') return getLabel('groupSlot', slot);
  if (slot.kind === 'THIRD_PLACED') {
    return getLabel('groupSlot', { rank: 3, group: slot.groups.join('/') });
  }
  return getLabel(slot.kind === 'WINNER' ? 'winnerSlot' : 'loserSlot', {
    number: slot.matchNumber,
  });
}

function listStatusNotes({ getLabel }: FactScope, match: Match): string[] {
  const { status, minute, addedMinute, shootoutScore } = match;
  const notes: string[] = [];
  if (status !== 'SCHEDULED' && status !== 'FINISHED') notes.push(getLabel(status));
  if (status === 'LIVE' && minute !== null) notes.push(formatMatchMinute(minute, addedMinute));
  if (shootoutScore) notes.push(getLabel('onPenalties', { score: formatScore(shootoutScore) }));
  else if (match.hasExtraTime) notes.push(getLabel('extraTime'));
  return notes;
}

export function appendNotes(text: string, notes: readonly string[]): string {
  return notes.length > 0 ? `${text} (${notes.join(', ')})` : text;
}

/** `Brazil v Japan`, or `Germany 1–1 Paraguay (3–4 on penalties)`. */
export function formatScoreline(scope: FactScope, match: Match): string {
  const score = getRunningScore(match);
  const separator = score ? formatScore(score) : scope.getLabel('versus');
  const home = formatSide(scope, match, 'home');
  const away = formatSide(scope, match, 'away');
  return appendNotes(`${home} ${separator} ${away}`, listStatusNotes(scope, match));
}

export function formatStage({ getLabel }: FactScope, { stage, group }: Match): string {
  return group ? getLabel('group', { group }) : getLabel(stage);
}

/** `Mon 29 June 14:00` */
export function formatKickoff(scope: FactScope, match: Match): string {
  if (!match.isKickoffConfirmed) return scope.getLabel('POSTPONED');
  return `${scope.formatDay(match.kickoffUtc)} ${scope.formatTime(match.kickoffUtc)}`;
}

/** `Brazil v Japan, Mon 29 June 14:00 (Round of 32, NRG Stadium, Houston)` */
export function formatFixture(scope: FactScope, match: Match): string {
  const notes = [formatStage(scope, match), match.venue, scope.getCityName(match)];
  return appendNotes(`${formatScoreline(scope, match)}, ${formatKickoff(scope, match)}`, notes);
}
