import { fireEvent, screen } from '@testing-library/react-native';

import { DomainError } from '../../domain/errors';
import { findButton, pressButton } from '../support/buttons';
import { renderAppWithMatches, seedSundayLeague } from '../support/poolScreens';
import { deleteDocument, readFields } from '../support/seed';
import { stubCallables } from '../support/stubCallables';

let owner;
let member;
let handleExitRequest;
let fetchSpy;

beforeEach(async () => {
  handleExitRequest = jest.fn();
  fetchSpy = stubCallables({
    leavePool: handleExitRequest,
    deletePool: handleExitRequest,
    getGlobalRank: () => ({ rank: 1, memberCount: 1 }),
  });
  ({ owner, member } = await seedSundayLeague());
});

afterEach(() => fetchSpy.mockRestore());

async function openSettings(user) {
  await renderAppWithMatches({ path: 'pool/pool-1', user });
  await pressButton('Pool settings');
}

describe('Pool Settings', () => {
  it('lets the owner rename the pool', async () => {
    await openSettings(owner);
    fireEvent.changeText(await screen.findByLabelText('Pool name'), ' The  Office ');

    await pressButton('Save name');

    await screen.findByText('Pool renamed');
    expect(await readFields('pools/pool-1')).toMatchObject({ name: 'The Office' });
  });

  it('offers a member none of the owner’s actions', async () => {
    await openSettings(member);

    await findButton('Leave pool');
    expect(screen.queryByLabelText(/^(Pool name|Get a new code|Remove|Delete pool)/)).toBeNull();
  });
});

describe.each([
  ['Leave pool', 'Leave'],
  ['Delete pool', 'Delete for everyone'],
])('%s', (actionLabel, confirmLabel) => {
  beforeEach(async () => {
    await openSettings(owner);
    await pressButton(actionLabel);
  });

  it('returns to Pools', async () => {
    await pressButton(confirmLabel);

    expect(await screen.findByRole('heading', { name: 'Your pools' })).toBeOnTheScreen();
  });

  it('stays busy when the membership is gone before the response arrives', async () => {
    let sendResponse;
    handleExitRequest.mockReturnValue(new Promise((resolve) => (sendResponse = resolve)));
    await pressButton(confirmLabel);

    await deleteDocument('memberships/pool-1_user-2');

    // Pool Detail, hidden below this screen, shows that the deletion has arrived.
    await screen.findAllByText('Pool not available', { includeHiddenElements: true });
    expect(await findButton(confirmLabel)).toBeBusy();
    sendResponse();
    await screen.findByRole('heading', { name: 'Your pools' });
  });

  it('shows live data again after a failure', async () => {
    handleExitRequest.mockRejectedValue(new DomainError('UNEXPECTED', 'The transaction failed'));
    await pressButton(confirmLabel);
    await pressButton('Cancel');

    await deleteDocument('memberships/pool-1_user-1');

    expect(await screen.findByRole('heading', { name: '1 member' })).toBeOnTheScreen();
  });
});
