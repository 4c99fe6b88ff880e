import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

interface MeasuredSize {
  /** Zero until the first layout. */
  width: number;
  height: number;
  onLayout(event: LayoutChangeEvent): void;
}

/** Measures a view for an SVG child, which underfills a percentage size on Android. */
export function useMeasuredSize(): MeasuredSize {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const onLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    setSize({ width: layout.width, height: layout.height });
  }, []);
  return { ...size, onLayout };
}
