import { getAuth } from 'firebase-admin/auth';

import { seedDemoData } from '../../../dev/demo/seedDemoData';
import { buildTournamentAt } from '../../../dev/replay/buildTournamentAt';
import { membershipSchema } from '../../../domain/pools/membership';
import { rankMembers } from '../../../domain/pools/ranking';
import { parseDocuments } from '../../../functions/src/common/documents';
import { getGlobalRank } from '../../../functions/src/pools/getGlobalRank';
import { joinPool } from '../../../functions/src/pools/joinPool';
import { queryPoolMemberships } from '../../../functions/src/pools/references';
import { scoreMatch } from '../../../functions/src/pools/scoreMatch';
import { FakeTaskQueue } from '../../support/FakeTaskQueue';
import { seedMatch } from '../../support/seed';

const GROUP_STAGE_PRESET = '2026-06-24T22:36Z';
const PRESET_PLUS_270_MINUTES = '2026-06-25T03:06Z';

function seedDemoDataAt(isoInstant) {
  const { matches } = buildTournamentAt(isoInstant);
  return seedDemoData({ matches, now: Date.parse(isoInstant) });
}

async function scoreResultsAt(isoInstant) {
  const { matches } = buildTournamentAt(isoInstant);
  for (const match of matches.filter(({ status }) => status === 'FINISHED')) {
    await seedMatch(match);
    await scoreMatch(new FakeTaskQueue(), match.id);
  }
}

async function readSundayLeagueLeader() {
  const snapshot = await queryPoolMemberships('sunday-league').get();
  return rankMembers(parseDocuments(snapshot, membershipSchema))[0].displayName;
}

describe('before the first kickoff', () => {
  beforeEach(() => seedDemoDataAt('2026-06-11T16:00Z'));

  it('links a test login to the Google provider', async () => {
    const authUser = await getAuth().getUserByProviderUid('google.com', 'test-premium');

    expect(authUser).toMatchObject({ uid: 'test-premium', emailVerified: true });
  });

  it('lets the free test login join K7PX2M', async () => {
    const response = await joinPool({ code: 'K7PX2M' }, 'test-free');

    expect(response).toEqual({ poolId: 'sunday-league' });
  });

  it('has 120 fans in the global pool', async () => {
    await expect(getGlobalRank('test-free')).resolves.toMatchObject({ memberCount: 120 });
  });
});

it('gives Sunday League a new leader 270 minutes after the group-stage preset', async () => {
  await seedDemoDataAt(GROUP_STAGE_PRESET);
  await scoreResultsAt(GROUP_STAGE_PRESET);
  const initialLeader = await readSundayLeagueLeader();

  await scoreResultsAt(PRESET_PLUS_270_MINUTES);

  expect([initialLeader, await readSundayLeagueLeader()]).toEqual(['Kwame', 'Lena']);
});
