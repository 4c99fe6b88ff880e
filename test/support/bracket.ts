import { fireEvent, screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

const VIEWPORT_LAYOUT = { x: 0, y: 0, width: 390, height: 600 };

/** Opens the bracket from Standings and reports the layout that a phone would measure. */
export async function openBracket() {
  fireEvent.press(screen.getByRole('tab', { name: 'Bracket' }));
  const viewport = await screen.findByTestId('bracketViewport');
  fireEvent(viewport, 'layout', { nativeEvent: { layout: VIEWPORT_LAYOUT } });
  await screen.findByLabelText('Knockout bracket');
}

/** Returns the tree's current `{ translateX, translateY, scale }`. */
export function getBracketTransform() {
  const { transform } = getAnimatedStyle(screen.getByLabelText('Knockout bracket'));
  return Object.assign({}, ...transform);
}
