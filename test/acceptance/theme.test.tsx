import { screen } from '@testing-library/react-native';

import { setSystemColorScheme } from '../support/device';
import { renderApp } from '../support/renderApp';

const DARK_PRIMARY_TEXT = '#f59e0b';
const LIGHT_PRIMARY_TEXT = '#92400e';

describe('acceptance: theme', () => {
  it('turns dark without a restart when the system switches to dark mode', async () => {
    await renderApp({ settings: { theme: 'auto' } });

    setSystemColorScheme('dark');

    expect(screen.getByText('Home')).toHaveStyle({ color: DARK_PRIMARY_TEXT });
  });

  it('stays light in system dark mode when the theme is set to light', async () => {
    await renderApp({ settings: { theme: 'light' } });

    setSystemColorScheme('dark');

    expect(screen.getByText('Home')).toHaveStyle({ color: LIGHT_PRIMARY_TEXT });
  });
});
