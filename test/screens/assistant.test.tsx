import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { DAY_MS } from '../../domain/time';
import { seedChatMessage } from '../support/assistantDocuments';
import { storeConsent, submitQuestion } from '../support/assistantScreens';
import { pressButton } from '../support/buttons';
import { advanceDeviceClock } from '../support/device';
import { FakeAssistantServer } from '../support/FakeAssistantServer';
import { renderApp, restartApp } from '../support/renderApp';
import { seedPremiumUser } from '../support/reportDocuments';
import { seedUser } from '../support/seed';
import { createTestClient } from '../support/testClient';

let server;

beforeEach(async () => {
  server = new FakeAssistantServer();
  await server.start();
});

afterEach(() => server.stop());

async function renderAssistant({ hasConsented = true, ...options } = {}) {
  if (hasConsented) await storeConsent();
  const firebase = server.connectClient(await createTestClient(options.user?.id));
  return renderApp({ path: 'assistant', services: { firebase }, ...options });
}

async function askQuestion(text = 'Who won?') {
  await submitQuestion(text);
  await screen.findByRole('button', { name: 'Report this answer' });
}

describe('consent', () => {
  it('sends the first question after the user agrees', async () => {
    await renderAssistant({ hasConsented: false });
    await submitQuestion('Who won?');

    await pressButton('Agree and ask');

    expect(await screen.findByText('Spain won.')).toBeOnTheScreen();
  });

  it('leaves the question unsent in the input when the user declines', async () => {
    await renderAssistant({ hasConsented: false });
    await submitQuestion('Who won?');

    await pressButton('Close');

    expect(screen.getByLabelText('Your question')).toHaveDisplayValue('Who won?');
    expect(server.questions).toEqual([]);
  });
});

describe('answers', () => {
  it('shows text before the answer is complete', async () => {
    server.handleQuestion = (_request, response) =>
      server.writeEvent(response, { message: 'Spain **w' });
    await renderAssistant();

    await submitQuestion('Who won?');

    expect(await screen.findByText('Spain w')).toBeOnTheScreen();
  });

  it('ignores an autocorrection that arrives after the question was sent', async () => {
    await renderAssistant();
    const input = screen.getByLabelText('Your question');
    await askQuestion('Who wno');

    fireEvent.changeText(input, 'Who won');

    expect(screen.getByLabelText('Your question')).toHaveDisplayValue('');
  });

  it('lowers the counter', async () => {
    await renderAssistant();
    await screen.findByText('10 questions left today');

    await askQuestion();

    expect(screen.getByText('9 questions left today')).toBeOnTheScreen();
  });

  it('labels an answer that uses a forecast', async () => {
    server.grounding.usesForecast = true;
    await renderAssistant();

    await askQuestion();

    expect(screen.getByText(/for fun, not advice/)).toBeOnTheScreen();
  });

  it.each([
    [{ type: 'MATCH', id: 'M104' }, /^Spain 1, Argentina 0/, /MetLife Stadium/],
    [{ type: 'TEAM', id: 'BRA' }, 'Brazil, 1st in Group C', /Carlo Ancelotti/],
    [{ type: 'PLAYER', id: 'FRA-10' }, 'Kylian Mbappé, Forward · 10 goals', /Real Madrid/],
  ])('opens the screen of the card %j', async (card, cardLabel, expectedText) => {
    server.grounding.cards = [card];
    await renderAssistant();
    await askQuestion();

    await pressButton(cardLabel);

    expect((await screen.findAllByText(expectedText))[0]).toBeOnTheScreen();
  });

  it('offers to report an answer', async () => {
    await renderAssistant();
    await askQuestion();

    await pressButton('Report this answer');

    expect(await screen.findByRole('heading', { name: /^Report/ })).toBeOnTheScreen();
  });

  it('sends a follow-up suggestion with the conversation', async () => {
    server.grounding.cards = [{ type: 'MATCH', id: 'M104' }];
    await renderAssistant();
    await askQuestion();

    await pressButton('Who pressed higher?');

    await waitFor(() => expect(server.questions).toHaveLength(2));
    expect(server.questions[1]).toMatchObject({
      matchId: 'M104',
      history: [{ text: 'Who won?' }, { text: 'Spain won.' }],
    });
  });
});

describe('the daily limit', () => {
  const LIMIT_TITLE = 'That’s all for today';

  beforeEach(async () => {
    server.dailyLimit = 0;
    await renderAssistant({ user: await seedUser() });
    await screen.findByText(LIMIT_TITLE);
    server.isQuotaStalled = true;
  });

  it('is lifted as soon as Premium begins', async () => {
    await seedPremiumUser();

    await waitFor(() => expect(screen.queryByText(LIMIT_TITLE)).not.toBeOnTheScreen());
  });

  it('is lifted as soon as the next day begins', async () => {
    advanceDeviceClock(DAY_MS);

    await waitFor(() => expect(screen.queryByText(LIMIT_TITLE)).not.toBeOnTheScreen());
  });
});

describe('failures', () => {
  function failModel(_request, response) {
    server.writeEvent(response, {
      error: { status: 'UNAVAILABLE', details: { code: 'ASSISTANT_FAILED' } },
    });
    response.end();
  }

  it.each([
    ['a model failure', failModel, /this question was not counted/],
    [
      'a cut stream',
      (_request, response) => response.end('data: {"message":"Spa"}\n\n'),
      /No connection/,
    ],
    [
      "a gateway's error page",
      (_request, response) => response.writeHead(502).end('<html>'),
      /No connection/,
    ],
  ])('explains %s', async (_description, handleQuestion, expectedMessage) => {
    server.handleQuestion = handleQuestion;
    await renderAssistant();

    await submitQuestion('Who won?');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('retries the failed question', async () => {
    server.handleQuestion = failModel;
    await renderAssistant();
    await submitQuestion('Who won?');
    await screen.findByRole('button', { name: 'Retry' });
    server.handleQuestion = server.answerQuestion;

    await pressButton('Retry');

    expect(await screen.findByText('Spain won.')).toBeOnTheScreen();
    expect(server.questions[1]).toEqual(server.questions[0]);
  });

  it('offers to retry a question that a restart interrupted', async () => {
    server.handleQuestion = () => {};
    const services = await renderAssistant();
    await submitQuestion('Who won?');

    await restartApp(services, 'assistant');

    expect(await screen.findByText('Who won?')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
  });

  it('disables the input while offline', async () => {
    await renderAssistant({ isOnline: false });

    expect(await screen.findByText('Assistant needs a connection')).toBeOnTheScreen();
    expect(screen.getByLabelText('Your question')).toBeDisabled();
  });
});

describe('a match from Match Detail', () => {
  async function askAboutFinal() {
    await renderAssistant({ path: 'match/M104' });
    await pressButton(/^Ask AI/);
    await screen.findByText('About Spain v Argentina');
    await askQuestion();
  }

  it('is shown in an empty conversation', async () => {
    await renderAssistant({ path: 'assistant?matchId=M104' });

    expect(await screen.findByText('Ask about this match')).toBeOnTheScreen();
  });

  it('is sent with the question', async () => {
    await askAboutFinal();

    expect(server.questions[0].matchId).toBe('M104');
  });

  it('is not attached again on the next visit', async () => {
    await askAboutFinal();

    fireEvent.press(screen.getByRole('tab', { name: 'Home' }));
    fireEvent.press(screen.getByRole('tab', { name: 'Assistant' }));

    expect(screen.queryByText('About Spain v Argentina')).not.toBeOnTheScreen();
  });
});

describe('history', () => {
  it("keeps a guest's conversation over a restart", async () => {
    const services = await renderAssistant();
    await askQuestion();

    await restartApp(services, 'assistant');

    expect(await screen.findByText('Spain won.')).toBeOnTheScreen();
  });

  it("loads a signed-in user's stored messages", async () => {
    await seedChatMessage({ text: 'An earlier answer.' });

    await renderAssistant({ user: await seedUser() });

    expect(await screen.findByText('An earlier answer.')).toBeOnTheScreen();
  });

  it('is cleared after a confirmation', async () => {
    await renderAssistant();
    await askQuestion();
    await pressButton('Clear conversation');

    await pressButton('Clear');

    expect(await screen.findByText('Ask about the tournament')).toBeOnTheScreen();
  });
});
