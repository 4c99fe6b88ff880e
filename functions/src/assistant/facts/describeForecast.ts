import { roundToPercentages } from '../../../../domain/forecast/forecast';
import { forecastMatch } from '../../../../domain/forecast/forecastMatch';
import { formatScore, type Match } from '../../../../domain/tournament/match';
import type { FactScope } from './factScope';
import { createFacts, type FactSection } from './factSection';

function formatProbability(scope: FactScope, probability: number): string {
  return probability < 0.01
    ? scope.getLabel('belowOnePercent')
    : `${Math.round(probability * 100)}%`;
}

/** Returns no section while a team is undecided. The suggested score is a Premium feature. */
export function describeForecast(
  scope: FactScope,
  match: Match,
  { hasSuggestedScore }: { hasSuggestedScore: boolean },
): FactSection[] {
  const forecast = forecastMatch(scope.snapshot.matches, match.id);
  if (!forecast) return [];
  const { getLabel } = scope;
  const home = scope.getTeamName(match.homeTeamId);
  const away = scope.getTeamName(match.awayTeamId);
  const suggestedScore = hasSuggestedScore
    ? `${home} ${formatScore(forecast.suggestedScore)} ${away}`
    : null;
  const percentages = roundToPercentages(forecast);
  const facts = [
    { label: getLabel('teamWin', { team: home }), value: `${percentages.home}%` },
    { label: getLabel('draw'), value: `${percentages.draw}%` },
    { label: getLabel('teamWin', { team: away }), value: `${percentages.away}%` },
    ...createFacts(getLabel('suggestedScore'), suggestedScore),
  ];
  const title = `${getLabel('forecast')}: ${home} ${getLabel('versus')} ${away}`;
  return [{ kind: 'forecast', title, facts, cards: [{ type: 'MATCH', id: match.id }] }];
}

export function describeTitleProbabilities(
  scope: FactScope,
  probabilitiesByTeamId: Record<string, number>,
): FactSection {
  const entries = Object.entries(probabilitiesByTeamId).sort(
    ([, first], [, second]) => second - first,
  );
  return {
    kind: 'forecast',
    title: scope.getLabel('titleChances'),
    cards: entries.map(([id]) => ({ type: 'TEAM', id })),
    facts: entries.map(([teamId, probability]) => ({
      label: scope.getTeamName(teamId),
      value: formatProbability(scope, probability),
    })),
  };
}
