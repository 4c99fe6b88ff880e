import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

interface LayoutOffsets {
  offsetsByKey: Partial<Record<string, number>>;
  recordOffset(key: string, event: LayoutChangeEvent): void;
}

/** Collects the positions of a scroll view's children along `axis`. */
export function useLayoutOffsets(axis: 'x' | 'y'): LayoutOffsets {
  const [offsetsByKey, setOffsetsByKey] = useState({});
  return {
    offsetsByKey,
    recordOffset(key, { nativeEvent: { layout } }) {
      // A hidden screen reports an empty layout, which would reset the scroll position.
      if (layout.width > 0) setOffsetsByKey((previous) => ({ ...previous, [key]: layout[axis] }));
    },
  };
}
