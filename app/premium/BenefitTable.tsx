import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { ListCard } from '../../components/ListCard';
import { SPACING } from '../../constants/theme';
import {
  FREE_DAILY_QUESTION_LIMIT,
  PREMIUM_DAILY_QUESTION_LIMIT,
} from '../../domain/assistant/quota';

// The columns have a fixed width, which their headings fill at this scale.
const MAX_HEADING_FONT_SCALE = 1.1;

interface Benefit {
  name: 'questions' | 'analysis' | 'summaries' | 'suggestions' | 'noAds';
  icon: IconName;
  limits?: { free: number; premium: number };
}

const BENEFITS: Benefit[] = [
  {
    name: 'questions',
    icon: 'chatbubble-ellipses',
    limits: { free: FREE_DAILY_QUESTION_LIMIT, premium: PREMIUM_DAILY_QUESTION_LIMIT },
  },
  { name: 'analysis', icon: 'analytics' },
  { name: 'summaries', icon: 'newspaper' },
  { name: 'suggestions', icon: 'sparkles' },
  { name: 'noAds', icon: 'eye-off' },
];

function BenefitRow({ name, icon, limits }: Benefit): ReactElement {
  const { t } = useTranslation();
  const benefit = t(`premium.benefits.${name}`);
  const label = limits
    ? t('premium.benefits.limitsLabel', { benefit, ...limits })
    : t('premium.benefits.premiumOnlyLabel', { benefit });

  return (
    <View accessible aria-label={label} style={styles.row}>
      <Icon name={icon} size={18} color="pools" />
      <AppText variant="rowLabel" style={styles.name}>
        {benefit}
      </AppText>
      <AppText variant="rowLabel" color="textMuted" align="center" style={styles.freeColumn}>
        {limits?.free ?? '–'}
      </AppText>
      <View style={styles.premiumColumn}>
        {limits ? (
          <AppText variant="rowLabel" color="live">
            {limits.premium}
          </AppText>
        ) : (
          <Icon name="checkmark-circle" color="live" />
        )}
      </View>
    </View>
  );
}

export function BenefitTable(): ReactElement {
  const { t } = useTranslation();
  const headingProps = {
    variant: 'caption',
    align: 'center',
    maxFontSizeMultiplier: MAX_HEADING_FONT_SCALE,
  } as const;

  return (
    <ListCard>
      <View aria-hidden style={styles.headings}>
        <AppText {...headingProps} color="textMuted" style={styles.freeColumn}>
          {t('premium.benefits.freeColumn')}
        </AppText>
        <AppText {...headingProps} color="pools" style={styles.premiumColumn}>
          {t('premium.title')}
        </AppText>
      </View>
      {BENEFITS.map((benefit) => (
        <BenefitRow key={benefit.name} {...benefit} />
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  headings: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  row: {
    minHeight: 43,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.xs,
    paddingVertical: SPACING.xs,
  },
  name: { flex: 1, marginLeft: SPACING.sm },
  freeColumn: { width: 42 },
  premiumColumn: { width: 62, alignItems: 'center' },
});
