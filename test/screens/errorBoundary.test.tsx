import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';

it('recovers from an unexpected error when Retry is pressed', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const subscribe = jest
    .fn(() => () => {})
    .mockImplementationOnce(() => {
      throw new Error('networkMonitor.subscribe failed');
    });
  await renderApp({ services: { networkMonitor: { subscribe } } });

  fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
});
