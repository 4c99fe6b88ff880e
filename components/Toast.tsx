import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DURATION_MS, RADIUS, SPACING } from '../constants/theme';
import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import { useTheme } from '../hooks/useTheme';
import { selectToast, setToast } from '../store/toast';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** Shows the store's toast at the top of the window, where the keyboard cannot cover it. */
export function Toast(): ReactElement | null {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const dispatch = useAppDispatch();
  const toast = useAppSelector(selectToast);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeoutId = setTimeout(() => dispatch(setToast(null)), DURATION_MS.toast);
    return () => clearTimeout(timeoutId);
  }, [dispatch, toast]);

  if (!toast) return null;
  const isError = toast.kind === 'error';
  const accent = isError ? 'error' : 'live';
  return (
    <View
      accessible
      role="alert"
      style={[
        styles.toast,
        {
          top: insets.top + SPACING.sm,
          backgroundColor: colors.surface,
          borderColor: colors[accent],
        },
      ]}
    >
      <Icon name={isError ? 'alert-circle' : 'checkmark-circle'} color={accent} />
      <AppText variant="rowLabel" style={styles.message}>
        {toast.message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.lg,
    borderWidth: 1,
    borderRadius: RADIUS.banner,
    pointerEvents: 'none',
  },
  message: { flex: 1 },
});
