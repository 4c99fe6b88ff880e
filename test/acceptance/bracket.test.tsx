import { screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import scheduleSnapshot from '../../data/snapshots/schedule.json';
import { getBracketTransform, openBracket } from '../support/bracket';
import { renderApp } from '../support/renderApp';

describe('acceptance: bracket before the knockout stage', () => {
  it('shows TBD in both slots of all 32 matches', async () => {
    await renderApp({ path: 'standings', snapshot: scheduleSnapshot });

    await openBracket();

    expect(screen.getAllByText('TBD')).toHaveLength(64);
  });

  it('zooms about the focal point of a pinch', async () => {
    await renderApp({ path: 'standings', snapshot: scheduleSnapshot });
    await openBracket();

    fireGestureHandler(getByGestureTestId('bracketPinch'), [
      { state: State.BEGAN, scale: 1 },
      { state: State.ACTIVE, scale: 1, focalX: 100, focalY: 200 },
      { state: State.ACTIVE, scale: 1.5, focalX: 100, focalY: 200 },
    ]);

    await waitFor(() => {
      expect(getBracketTransform()).toEqual({ translateX: -50, translateY: -100, scale: 1.5 });
    });
  });
});
