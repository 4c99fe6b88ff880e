import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Header } from '../../components/Header';
import { Icon } from '../../components/Icon';
import { Illustration } from '../../components/Illustration';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { RADIUS, SPACING } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useIsPremium } from '../../hooks/useIsPremium';
import { useIsShortLayout } from '../../hooks/useIsShortLayout';
import { useAppSelector } from '../../hooks/useStore';
import { useTheme } from '../../hooks/useTheme';
import { selectProfile } from '../../store/session';
import { BenefitTable } from './BenefitTable';

const STATUS_COLORS = { free: 'textSecondary', active: 'live', expired: 'pools' } as const;
type PlanStatus = keyof typeof STATUS_COLORS;

interface PremiumLayoutProps {
  footer: ReactNode;
  children: ReactNode;
}

function StatusBadge({ status }: { status: PlanStatus }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors.surface }]}>
      {status === 'active' && <Icon name="checkmark-circle" size={16} color="live" />}
      <AppText variant="label" color={STATUS_COLORS[status]}>
        {t(`premium.status.${status}`)}
      </AppText>
    </View>
  );
}

/** The status, headline and benefits, which every state of the screen shares. */
export function PremiumLayout({ footer, children }: PremiumLayoutProps): ReactElement {
  const { t } = useTranslation();
  const { formatFullDate } = useFormatters();
  const isNarrow = useIsNarrowLayout();
  const isShortLayout = useIsShortLayout();
  const premiumUntil = useAppSelector(selectProfile)?.premiumUntil;
  const inactiveStatus = premiumUntil ? 'expired' : 'free';
  const status = useIsPremium() ? 'active' : inactiveStatus;
  const date = premiumUntil ? formatFullDate(premiumUntil) : '';

  return (
    <Screen
      header={<Header title={t('premium.title')} action={<StatusBadge status={status} />} />}
      footer={footer}
    >
      <ScrollContent>
        <View style={styles.headline}>
          <Illustration name="diamond" size={isNarrow ? 56 : 64} />
          <View style={styles.headlineText}>
            <AppText role="heading" variant={isNarrow ? 'cardTitle' : 'screenTitle'}>
              {t(`premium.headline.${status}`)}
            </AppText>
            <AppText variant="footnote" color="textSecondary">
              {t(`premium.subheading.${status}`, { date })}
            </AppText>
          </View>
        </View>
        {/* The plans must be visible without scrolling. */}
        {!isShortLayout && <BenefitTable />}
        {children}
        {isShortLayout && <BenefitTable />}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  badge: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
  },
  headline: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginBottom: SPACING.xs,
  },
  headlineText: { flex: 1, gap: SPACING.xxs },
});
