import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACING } from '../constants/theme';
import { useAnimatedNumber } from '../hooks/useAnimatedNumber';
import { IsOnSurfaceContext } from '../hooks/useControlColor';
import { useAppSelector } from '../hooks/useStore';
import { useTheme } from '../hooks/useTheme';
import { selectIsMotionReduced } from '../store/device';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ScrollContent } from './ScrollContent';

const ENTRY_OFFSET = 80;

interface SheetProps {
  title: string;
  /** Called for the close button, the backdrop and Android's back button. */
  onClose(): void;
  children: ReactNode;
}

/** A modal bottom sheet. It is open while it is mounted. */
export function Sheet({ title, onClose, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useAppSelector(selectIsMotionReduced);
  const translateY = useAnimatedNumber(isMotionReduced ? 0 : ENTRY_OFFSET);

  useEffect(() => {
    Animated.spring(translateY, { toValue: 0, bounciness: 0, useNativeDriver: true }).start();
  }, [translateY]);

  const panelStyle = {
    marginTop: insets.top + SPACING.xl,
    paddingBottom: insets.bottom,
    backgroundColor: colors.surface,
    transform: [{ translateY }],
  };

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { backgroundColor: colors.scrim }]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <Animated.View onAccessibilityEscape={onClose} style={[styles.panel, panelStyle]}>
          <IsOnSurfaceContext value>
            <View style={styles.header}>
              <AppText role="heading" variant="cardTitle" style={styles.title}>
                {title}
              </AppText>
              <IconButton icon="close" label={t('common.close')} onPress={onClose} />
            </View>
            <ScrollContent bounces={false}>{children}</ScrollContent>
          </IsOnSurfaceContext>
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end' },
  panel: { flexShrink: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  title: { flex: 1 },
});
