import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Logo } from '../../components/Logo';
import { SpringPressable } from '../../components/SpringPressable';
import { SPACING } from '../../constants/theme';
import type { PushPayload } from '../../domain/notifications/push';
import { SECOND_MS } from '../../domain/time';
import { useAppSelector } from '../../hooks/useStore';
import { useTheme } from '../../hooks/useTheme';
import { selectRegisteredToken } from '../../store/notifications';
import type { FakePushGateway } from './FakePushGateway';

const DISPLAY_DURATION_MS = 10 * SECOND_MS;

/** Stands in for the system's banner: shows the latest recorded push, and replays a tap on it. */
export function PushBanner({ pushGateway }: { pushGateway: FakePushGateway }): ReactElement | null {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const tokenValue = useAppSelector(selectRegisteredToken)?.value;
  const [payload, setPayload] = useState<PushPayload | null>(null);

  useEffect(
    () => (tokenValue ? pushGateway.subscribeToSends(tokenValue, setPayload) : undefined),
    [pushGateway, tokenValue],
  );

  useEffect(() => {
    if (!payload) return undefined;
    const timeoutId = setTimeout(() => setPayload(null), DISPLAY_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [payload]);

  if (!payload) return null;
  return (
    <SpringPressable
      aria-label={payload.title}
      onPress={() => {
        setPayload(null);
        pushGateway.replayTap(payload.target);
      }}
      style={[styles.banner, { top: insets.top + SPACING.sm }]}
    >
      <Card style={[styles.card, { borderColor: colors.outline }]}>
        <Logo size={36} />
        <View style={styles.text}>
          <AppText variant="rowTitle">{payload.title}</AppText>
          <AppText variant="footnote" color="textSecondary">
            {payload.body}
          </AppText>
        </View>
      </Card>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  banner: { position: 'absolute', left: SPACING.sm, right: SPACING.sm },
  card: { flexDirection: 'row', alignItems: 'center', padding: SPACING.md, borderWidth: 1 },
  text: { flex: 1 },
});
