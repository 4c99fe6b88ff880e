import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { type ReactElement, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { Logo, Wordmark } from '../../components/Logo';
import { applyOpacity, BANNER_GRADIENT, RADIUS, SPACING, THEMES } from '../../constants/theme';
import type { TournamentPhase } from '../../domain/schedule/homeSections';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { ThemeContext } from '../../hooks/useTheme';

const BUTTON_COLOR = applyOpacity(THEMES.dark.colors.onDark, 0.1);

const LINKS = [
  { routeName: 'Search', icon: 'search', labelKey: 'common.search' },
  { routeName: 'Favourites', icon: 'star-outline', labelKey: 'home.favourites' },
  { routeName: 'Settings', icon: 'person-outline', labelKey: 'home.settings' },
] as const;

function formatPhase(phase: TournamentPhase, t: TFunction): string {
  if (phase.name === 'BEFORE_KICKOFF') return t('home.phase.beforeKickoff');
  if (phase.name === 'FINISHED') return t('home.phase.finished');
  return t('home.phase.inProgress', {
    stage: t(`common.shortStages.${phase.stage}`),
    dayNumber: phase.dayNumber,
  });
}

export function HomeBanner({ phase }: { phase: TournamentPhase }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const gradientId = useId();
  const isNarrow = useIsNarrowLayout();
  const { width, height, onLayout } = useMeasuredSize();

  // The gradient is dark in both themes.
  return (
    <ThemeContext value={THEMES.dark}>
      <View onLayout={onLayout} style={styles.banner}>
        <Svg aria-hidden width={width} height={height} style={StyleSheet.absoluteFill}>
          <Defs>
            <LinearGradient id={gradientId} x1={0} y1={0} x2={1} y2={1}>
              <Stop offset={0} stopColor={BANNER_GRADIENT.start} />
              <Stop offset={1} stopColor={BANNER_GRADIENT.end} />
            </LinearGradient>
          </Defs>
          <Rect width={width} height={height} fill={`url(#${gradientId})`} />
        </Svg>
        {!isNarrow && (
          <View>
            <Logo size={38} />
          </View>
        )}
        <View style={styles.title}>
          <Wordmark variant="cardTitle" />
          <AppText variant="caption" color="onDarkMuted">
            {formatPhase(phase, t)}
          </AppText>
        </View>
        <View style={styles.links}>
          {LINKS.map(({ routeName, icon, labelKey }) => (
            <IconButton
              key={routeName}
              icon={icon}
              label={t(labelKey)}
              backgroundColor={BUTTON_COLOR}
              onPress={() => navigation.navigate(routeName)}
            />
          ))}
        </View>
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
    overflow: 'hidden',
    borderRadius: RADIUS.banner,
    backgroundColor: BANNER_GRADIENT.end,
  },
  title: { flex: 1 },
  links: { flexDirection: 'row', gap: 6 },
});
