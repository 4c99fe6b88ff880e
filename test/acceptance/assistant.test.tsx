import { fireEvent, screen } from '@testing-library/react-native';

import { seedQuestionCount } from '../support/assistantDocuments';
import { storeConsent, submitQuestion } from '../support/assistantScreens';
import { renderApp } from '../support/renderApp';
import { seedGroupTeams } from '../support/reportDocuments';
import { listDocumentIds, seedUser } from '../support/seed';

describe('acceptance: assistant', () => {
  beforeEach(storeConsent);

  it("blocks a free user's 11th question with a prompt to upgrade", async () => {
    await seedQuestionCount('user-1', 10);
    await renderApp({ path: 'assistant', user: await seedUser() });

    await submitQuestion('Who is top scorer?');

    expect(await screen.findByText('Not sent')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Upgrade to Premium' })).toBeOnTheScreen();
    expect(await listDocumentIds('chatMessages')).toEqual([]);
  });

  it('answers in Portuguese after Portuguese is chosen', async () => {
    await seedGroupTeams();
    await renderApp({ path: 'settings' });
    fireEvent.press(await screen.findByRole('tab', { name: 'Português' }));
    fireEvent.press(await screen.findByRole('button', { name: 'Voltar' }));
    fireEvent.press(await screen.findByRole('tab', { name: 'Assistente' }));

    await submitQuestion('Who is the coach of Mexico?', {
      inputLabel: 'Sua pergunta',
      sendLabel: 'Enviar',
    });

    expect(await screen.findByText('Mais 9 perguntas hoje')).toBeOnTheScreen();
    expect(screen.getByText('Técnico: Javier Aguirre')).toBeOnTheScreen();
  });
});
