// The expected values, computed from the data files without any product code.
import { groupBy, sumBy } from 'es-toolkit';

import { MATCH_RESULTS } from '../../data/2026/matches';
import schedule from '../../data/2026/schedule.json';
import teams from '../../data/2026/teams.json';
import { getPredictedScore } from './fans';

const groupMatchIds = schedule.filter(({ stage }) => stage === 'GROUP').map(({ id }) => id);
const groupResults = MATCH_RESULTS.filter(({ id }) => groupMatchIds.includes(id));

function countRecord(teamId, opponentIds) {
  const scores = groupResults.flatMap(({ homeTeamId, awayTeamId, score }) => {
    const { home, away } = score.regulation;
    if (homeTeamId === teamId && opponentIds.includes(awayTeamId)) return [{ gf: home, ga: away }];
    if (awayTeamId === teamId && opponentIds.includes(homeTeamId)) return [{ gf: away, ga: home }];
    return [];
  });
  const won = scores.filter(({ gf, ga }) => gf > ga).length;
  const drawn = scores.filter(({ gf, ga }) => gf === ga).length;
  return {
    teamId,
    played: scores.length,
    won,
    drawn,
    lost: scores.length - won - drawn,
    gf: sumBy(scores, ({ gf }) => gf),
    ga: sumBy(scores, ({ ga }) => ga),
    points: 3 * won + drawn,
  };
}

function compareRecords(first, second) {
  const goalDifferenceOrder = second.gf - second.ga - (first.gf - first.ga);
  return second.points - first.points || goalDifferenceOrder || second.gf - first.gf;
}

// No group of this tournament needs a tie-break beyond head-to-head and overall goals.
function recountGroup(groupTeams) {
  const teamIds = groupTeams.map(({ id }) => id);
  const records = teamIds.map((teamId) => countRecord(teamId, teamIds));
  function countHeadToHead({ teamId, points }) {
    const tiedRecords = records.filter((record) => record.points === points);
    return countRecord(
      teamId,
      tiedRecords.map((record) => record.teamId),
    );
  }
  return records
    .toSorted(
      (first, second) =>
        second.points - first.points ||
        compareRecords(countHeadToHead(first), countHeadToHead(second)) ||
        compareRecords(first, second),
    )
    .map((record, index) => ({ ...record, rank: index + 1 }));
}

export function recountStandings() {
  const rows = Object.values(groupBy(teams, ({ group }) => group)).flatMap(recountGroup);
  return Object.fromEntries(rows.map((row) => [row.teamId, row]));
}

export function listActualPairings() {
  return Object.fromEntries(
    MATCH_RESULTS.map(({ id, homeTeamId, awayTeamId }) => [id, [homeTeamId, awayTeamId]]),
  );
}

export function recountTotals(fan) {
  let exactHits = 0;
  let outcomeHits = 0;
  for (const { id, score } of MATCH_RESULTS) {
    const predicted = getPredictedScore(fan, id);
    if (!predicted) continue;
    const { home, away } = score.regulation;
    if (predicted.home === home && predicted.away === away) exactHits += 1;
    else if (Math.sign(predicted.home - predicted.away) === Math.sign(home - away))
      outcomeHits += 1;
  }
  return { points: 3 * exactHits + outcomeHits, exactHits, outcomeHits };
}

export function recountNotifications(fan) {
  const isReachable = fan.hasPushToken && fan.hasNotificationsOn;
  const teamIds = fan.follows
    .filter(({ notify }) => notify && isReachable)
    .map(({ teamId }) => teamId);
  const finalScores = MATCH_RESULTS.filter(
    ({ homeTeamId, awayTeamId }) => teamIds.includes(homeTeamId) || teamIds.includes(awayTeamId),
  ).map(({ score }) => score.extraTime ?? score.regulation);
  const matchCount = finalScores.length;
  return {
    kickoff: matchCount,
    goal: sumBy(finalScores, ({ home, away }) => home + away),
    goalCancelled: 0,
    halfTime: fan.hasHalfTimeOn ? matchCount : 0,
    fullTime: matchCount,
    summary: fan.isPremium ? matchCount : 0,
  };
}
