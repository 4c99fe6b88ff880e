import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getFirestore } from 'firebase-admin/firestore';
import { ScrollView } from 'react-native';

import scheduleSnapshot from '../../data/snapshots/schedule.json';
import { buildTournamentAt } from '../../dev/replay/buildTournamentAt';
import { getMatchDocuments } from '../support/realMatches';
import { renderApp, restartApp } from '../support/renderApp';
import { seedDocument } from '../support/seed';

const FINAL_GOAL_LABEL = "106', Goal, Ferran Torres, Spain, Assist: Nico Williams, 1–0";

async function openFinishedMatch(matchId, tab = 'overview') {
  const { events, details } = getMatchDocuments(matchId);
  await Promise.all(events.map((event) => seedDocument(`events/${event.id}`, event)));
  await seedDocument(`matchDetails/${matchId}`, details);
  return renderApp({ path: `match/${matchId}?tab=${tab}` });
}

describe('the score card', () => {
  it('keeps shoot-out kicks out of the score', async () => {
    await renderApp({ path: 'match/M074' });

    expect(screen.getByText('1 – 1')).toBeOnTheScreen();
    expect(screen.getByText('3–4 on penalties')).toBeOnTheScreen();
  });

  it('opens Team from a team name', async () => {
    await renderApp({ path: 'match/M104' });

    fireEvent.press(screen.getByRole('button', { name: 'Argentina' }));

    expect(await screen.findByRole('tab', { name: 'Squad' })).toBeOnTheScreen();
  });
});

describe('the timeline', () => {
  it.each([
    ['a goal with its assist', 'M104', FINAL_GOAL_LABEL],
    [
      'a second yellow in added time',
      'M104',
      "90+3', Red card, Enzo Fernández, Argentina, Second yellow",
    ],
    ['a substitution', 'M104', "99', Substitution, Martín Zubimendi, Spain, for Rodri"],
    ['an own goal', 'M050', "10', Own goal, Yassine Bounou, Haiti, 0–1"],
    ['a missed shoot-out kick', 'M074', 'Kai Havertz, Missed, 0–0'],
  ])('lists %s', async (_title, matchId, expectedLabel) => {
    await openFinishedMatch(matchId);

    expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  it('removes a retracted event', async () => {
    await openFinishedMatch('M104');
    await screen.findByLabelText(FINAL_GOAL_LABEL);
    const [goal] = getMatchDocuments('M104').match.goals;

    await getFirestore().doc(`events/${goal.id}`).delete();

    await waitFor(() => expect(screen.queryByLabelText(FINAL_GOAL_LABEL)).not.toBeOnTheScreen());
  });

  it('survives a restart without a network', async () => {
    const services = await openFinishedMatch('M104');
    await screen.findByLabelText(FINAL_GOAL_LABEL);
    await services.networkMonitor.setIsOnline(false);

    await restartApp(services, 'match/M104');

    expect(screen.getByLabelText(FINAL_GOAL_LABEL)).toBeOnTheScreen();
  });

  it('asks for a connection when the match was never opened', async () => {
    await renderApp({ path: 'match/M104', isOnline: false });

    expect(await screen.findByText(/^No connection/)).toBeOnTheScreen();
  });
});

describe('the lineups', () => {
  it('open Player from the pitch', async () => {
    await openFinishedMatch('M104', 'lineups');

    fireEvent.press(await screen.findByLabelText('Lionel Messi'));

    expect(await screen.findByText(/Inter Miami/)).toBeOnTheScreen();
  });

  it('read out the goal of a substitute', async () => {
    await openFinishedMatch('M104', 'lineups');

    expect(await screen.findByLabelText(/^Ferran Torres/)).toHaveAccessibleName(/Goal$/);
  });

  it('name the coach', async () => {
    await openFinishedMatch('M104', 'lineups');

    expect(await screen.findByText('Lionel Scaloni')).toBeOnTheScreen();
  });
});

it('scrolls back to the start of a tab that is selected further down', async () => {
  await renderApp({ path: 'match/M104' });
  const score = screen.getByText('1 – 0');
  fireEvent(score, 'layout', { nativeEvent: { layout: { width: 358, height: 200 } } });
  fireEvent.scroll(score, { nativeEvent: { contentOffset: { y: 900 } } });

  fireEvent.press(screen.getByRole('tab', { name: 'Stats' }));

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 200, animated: false });
});

it('compares the team statistics', async () => {
  await openFinishedMatch('M104', 'stats');

  expect(await screen.findByLabelText('Expected goals (xG): 2.52, 0.07')).toBeOnTheScreen();
});

it('shows the form of a team before kickoff', async () => {
  await renderApp({ path: 'match/M053', snapshot: buildTournamentAt('2026-06-24T22:36Z') });

  expect(screen.getByRole('button', { name: 'Win against South Africa, 2–0' })).toBeOnTheScreen();
});

it('shows the group table that decides an undecided team', async () => {
  await renderApp({ path: 'match/M079', snapshot: scheduleSnapshot });

  expect(screen.getByRole('heading', { name: 'Group A' })).toBeOnTheScreen();
});

it('lists only the match that decides the undecided team', async () => {
  await renderApp({ path: 'match/M090', snapshot: buildTournamentAt('2026-06-29T22:15Z') });

  expect(screen.getByRole('button', { name: /Round of 32$/ })).toHaveAccessibleName(
    /^Netherlands v Morocco/,
  );
});

it('marks a shoot-out in the form of a team', async () => {
  await renderApp({ path: 'match/M089', snapshot: buildTournamentAt('2026-07-03T12:00Z') });

  expect(screen.getByLabelText('Win against Germany, 1–1 (pens)')).toBeOnTheScreen();
});

it('shows the kickoff of a finished match that was never opened online', async () => {
  await renderApp({ path: 'match/M104', isOnline: false });

  expect(screen.getByText('Kickoff at 19:00, your time')).toBeOnTheScreen();
});

it.each([
  ['lineups', 'No lineups'],
  ['stats', 'No stats'],
])('does not promise the missing %s of a finished match', async (tab, expectedTitle) => {
  await renderApp({ path: `match/M104?tab=${tab}` });

  expect(await screen.findByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});

it('names the host city in the app’s language', async () => {
  await renderApp({ path: 'match/M001', snapshot: scheduleSnapshot, settings: { language: 'pt' } });

  expect(screen.getByText('Cidade do México')).toBeOnTheScreen();
});

it.each(['M999', 'constructor'])('reports the unknown match id %s', async (matchId) => {
  await renderApp({ path: `match/${matchId}` });

  expect(screen.getByText('Nothing here')).toBeOnTheScreen();
});
