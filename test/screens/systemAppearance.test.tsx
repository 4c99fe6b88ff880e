import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';

it('applies a stored manual theme to the system interface', async () => {
  const { systemAppearance } = await renderApp({ settings: { theme: 'dark' } });

  expect(systemAppearance.setColorScheme).toHaveBeenLastCalledWith('dark');
});

it('removes the override when the automatic theme is selected', async () => {
  const { systemAppearance } = await renderApp({ path: 'settings', settings: { theme: 'dark' } });

  fireEvent.press(screen.getByRole('tab', { name: 'Automatic' }));

  expect(systemAppearance.setColorScheme).toHaveBeenLastCalledWith('unspecified');
});
