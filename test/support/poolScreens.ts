import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getFirestore } from 'firebase-admin/firestore';

import finalSnapshot from '../../data/snapshots/final.json';
import { computeTotals } from '../../domain/pools/scoring';
import { MINUTE_MS } from '../../domain/time';
import { pressButton } from './buttons';
import { seedMembers, seedPool } from './poolDocuments';
import { renderApp } from './renderApp';
import { seedDocument, seedFeedStatus, seedMatch, seedUser } from './seed';

const GROUP_A_TEAMS = finalSnapshot.teams.filter(({ group }) => group === 'A');

/** Seeds pool-1, "Sunday League". Marta (user-2) owns it, and joined before Alex (user-1). */
export async function seedSundayLeague() {
  await seedPool({ memberIds: ['user-2', 'user-1'] });
  await seedMembers('global', ['user-1']);
  await getFirestore().doc('memberships/pool-1_user-2').update({ displayName: 'Marta' });
  const poolIds = ['global', 'pool-1'];
  return {
    owner: await seedUser({ id: 'user-2', displayName: 'Marta', poolIds }),
    member: await seedUser({ id: 'user-1', displayName: 'Alex', poolIds }),
  };
}

export function setMembershipPoints(membershipId, pointsByMatch) {
  const fields = { pointsByMatch, ...computeTotals(pointsByMatch) };
  return getFirestore().doc(`memberships/${membershipId}`).update(fields);
}

/** The fields of a match in its 30th minute. */
export function buildLiveScore(homeGoals, awayGoals) {
  const startedAt = Date.now() - 30 * MINUTE_MS;
  return { status: 'LIVE', kickoffUtc: startedAt, startedAt, minute: 30, homeGoals, awayGoals };
}

/** Seeds a tournament with one match per item of `matches`, and starts the app on it. */
export async function renderAppWithMatches({ matches: matchOverrides = [{}], ...options }) {
  const matches = await Promise.all(matchOverrides.map(seedMatch));
  await Promise.all(
    GROUP_A_TEAMS.map((team) =>
      seedDocument(`teams/${team.id}`, { ...team, updatedAt: Date.now() }),
    ),
  );
  await seedFeedStatus();
  const snapshot = { teams: GROUP_A_TEAMS, players: [], matches, standings: [] };
  return renderApp({ snapshot, ...options });
}

/** Resolves once the app has received the seeded teams, whose listener starts after the matches'. */
export function waitForTournamentSync() {
  return waitFor(async () => expect(await AsyncStorage.getItem('noventa.teams')).not.toBeNull());
}

export async function submitInviteCode(text) {
  fireEvent.changeText(await screen.findByLabelText('Invite code'), text);
  await pressButton('Join pool');
}
