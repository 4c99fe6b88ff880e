import scheduleSnapshot from '../../data/snapshots/schedule.json';
import { getReportId, getSourceKey } from '../../domain/reports/aiReport';
import { DAY_MS } from '../../domain/time';
import { buildMatch } from './builders';
import { buildResult } from './poolTriggers';
import { seedDocument, seedFeedStatus, seedUser } from './seed';

/** Mexico's win over South Africa, which ended just now. */
export function buildFinishedMatch({ home, away } = { home: 2, away: 0 }) {
  return buildMatch({ ...buildResult(home, away), winnerTeamId: 'MEX' });
}

export function seedPremiumUser(overrides) {
  return seedUser({ isPremium: true, premiumUntil: Date.now() + DAY_MS, ...overrides });
}

/** Seeds `feedStatus` and the teams of group A. */
export async function seedGroupTeams() {
  const teams = scheduleSnapshot.teams.filter(({ group }) => group === 'A');
  await seedFeedStatus();
  await Promise.all(
    teams.map((team) => seedDocument(`teams/${team.id}`, { ...team, updatedAt: Date.now() })),
  );
}

export function seedReport(match, { kind, text, language = 'en' }) {
  const report = { matchId: match.id, kind, language, text, createdAt: Date.now() };
  const sourceKey = getSourceKey(match, kind);
  return seedDocument(`aiReports/${getReportId(report)}`, { ...report, sourceKey });
}

export function seedForecast(matchId) {
  return seedDocument(`forecasts/${matchId}`, {
    homeWinProbability: 0.6,
    drawProbability: 0.25,
    awayWinProbability: 0.15,
    suggestedScore: { home: 2, away: 0 },
  });
}
