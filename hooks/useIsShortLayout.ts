import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const MIN_REGULAR_HEIGHT = 720;

/** True when a screen's regular layout would push its controls behind a tall footer. */
export function useIsShortLayout(): boolean {
  const { height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  return (height - insets.top - insets.bottom) / fontScale < MIN_REGULAR_HEIGHT;
}
