import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { RADIUS, SPACING } from '../../constants/theme';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useIsPremium } from '../../hooks/useIsPremium';
import { useAppSelector } from '../../hooks/useStore';
import { useTheme } from '../../hooks/useTheme';
import { selectRemainingQuestionCount } from '../../store/assistant';

/** The questions left today, for users without Premium. */
export function QuotaBadge(): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const count = useAppSelector(selectRemainingQuestionCount);
  const isPremium = useIsPremium();
  const isNarrow = useIsNarrowLayout();
  if (count === null || isPremium) return null;

  const label = t('assistant.questionsLeft', { count });
  return (
    <View accessible aria-label={label} style={[styles.badge, { backgroundColor: colors.surface }]}>
      <AppText
        variant="label"
        color={count === 0 ? 'pools' : 'assistant'}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {isNarrow ? t('assistant.questionsLeftShort', { count }) : label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    minHeight: 34,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
  },
});
