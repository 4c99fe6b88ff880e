import { fireEvent, screen } from '@testing-library/react-native';

import scheduleSnapshot from '../../data/snapshots/schedule.json';
import { buildTournamentAt } from '../../dev/replay/buildTournamentAt';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/time';
import { buildMatch } from '../support/builders';
import { seedFollow } from '../support/notificationFixtures';
import { getMatchDocuments } from '../support/realMatches';
import { renderApp } from '../support/renderApp';
import { seedFeedStatus, seedMatch, seedUser } from '../support/seed';

it('shows the champion after the final', async () => {
  await renderApp();

  expect(screen.getByText(/1–0 against Argentina after extra time/)).toBeOnTheScreen();
});

it('shows the top scorers after the final', async () => {
  await renderApp();

  expect(screen.getByRole('button', { name: /Kylian Mbappé/ })).toBeOnTheScreen();
});

it('counts down to the opening match', async () => {
  const openingMatch = buildMatch({
    kickoffUtc: Date.now() + 2 * DAY_MS + 3 * HOUR_MS + 30 * MINUTE_MS,
  });

  await renderApp({ snapshot: { ...scheduleSnapshot, matches: [openingMatch] } });

  expect(screen.getByRole('timer', { name: 'Kickoff in 2 d 3 h' })).toBeOnTheScreen();
});

it('shows no score for a live match whose goals are null', async () => {
  const match = buildMatch({ status: 'LIVE', minute: 3, startedAt: Date.now() });

  await renderApp({ snapshot: { ...scheduleSnapshot, matches: [match] } });

  expect(screen.getByRole('button', { name: /^Mexico v South Africa, 3'/ })).not.toHaveTextContent(
    /0 – 0/,
  );
});

it('opens Match Detail from a live card', async () => {
  await renderApp({ snapshot: buildTournamentAt('2026-06-24T22:36Z') });

  fireEvent.press(screen.getByRole('button', { name: /^Scotland 0, Brazil 1/ }));

  expect(await screen.findByRole('tab', { name: 'Timeline' })).toBeSelected();
});

it('plays the goal overlay when a live match gains a goal', async () => {
  await seedMatch(getMatchDocuments('M050', '2026-06-24T22:37:30Z').match);
  await seedFeedStatus();
  await renderApp();
  await screen.findByRole('button', { name: /^Morocco 0, Haiti 1/ });

  await seedMatch(getMatchDocuments('M050', '2026-06-24T22:40Z').match);

  expect(await screen.findByText('GOAL!')).toBeOnTheScreen();
});

it('lists the next match of a followed team', async () => {
  const user = await seedUser();
  await seedFollow(user.id, { targetId: 'PAN', teamId: 'PAN' });

  await renderApp({ user, snapshot: scheduleSnapshot });

  expect(await screen.findByRole('button', { name: /^Ghana v Panama/ })).toBeOnTheScreen();
});
