import { fireEvent, screen } from '@testing-library/react-native';
import { flattenObject } from 'es-toolkit';

import { en } from '../../lib/i18n/en';
import { pt } from '../../lib/i18n/pt';
import { selectTestLogin } from '../support/accountScreens';
import { pressButton } from '../support/buttons';
import { openDeepLink } from '../support/device';
import { renderApp } from '../support/renderApp';
import { readFields, seedUser } from '../support/seed';

describe('acceptance: language', () => {
  const portugueseTexts = new Set(Object.values(flattenObject(pt)));
  const englishOnlyTexts = new Set(
    Object.values(flattenObject(en)).filter((text) => !portugueseTexts.has(text)),
  );

  function listEnglishTexts() {
    const texts = screen.getAllByText(/./).map(({ props }) => props.children);
    // A single letter can be a group's name as well as an English column heading.
    return texts.filter((text) => englishOnlyTexts.has(text) && text.length > 1);
  }

  it('turns Settings Portuguese without a restart', async () => {
    await renderApp({ path: 'settings', user: await seedUser() });

    fireEvent.press(screen.getByRole('tab', { name: 'Português' }));

    expect(await screen.findByRole('heading', { name: 'Configurações' })).toBeOnTheScreen();
    expect(listEnglishTexts()).toEqual([]);
  });

  it.each([
    ['', 'Início'],
    ['matches', 'Jogos'],
    ['standings', 'Tabela'],
    ['pools', 'Bolões'],
    ['assistant', 'Assistente'],
  ])('leaves no English text on the open tab %j', async (path, expectedTabName) => {
    await renderApp({ path });
    openDeepLink('noventa://settings');

    fireEvent.press(await screen.findByRole('tab', { name: 'Português' }));
    await pressButton('Voltar');

    expect(await screen.findByRole('tab', { name: expectedTabName })).toBeSelected();
    expect(listEnglishTexts()).toEqual([]);
  });

  it('gives a new profile the language chosen in Onboarding', async () => {
    const { firebase } = await renderApp({ settings: null });
    fireEvent.press(screen.getByRole('tab', { name: 'Português' }));

    await selectTestLogin();

    await screen.findByRole('tab', { name: 'Início' });
    const profile = await readFields(`users/${firebase.auth.currentUser.uid}`);
    expect(profile.language).toBe('pt');
  });
});
