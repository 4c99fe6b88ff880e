import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Illustration } from '../../../components/Illustration';
import { ACCENT_FILLS, SPACING } from '../../../constants/theme';
import type { Membership } from '../../../domain/pools/membership';

export function WinnerCard({ winner }: { winner: Membership }): ReactElement {
  const { t } = useTranslation();
  const points = t('pools.points', { count: winner.points });
  return (
    <Card accessible role="summary" style={styles.card}>
      <Illustration name="trophy" size={64} />
      <AppText variant="label" color="pools" style={styles.label}>
        {t('pools.winner.label')}
      </AppText>
      <AppText variant="screenTitle" align="center">
        {winner.displayName}
      </AppText>
      <AppText variant="footnote" color="textSecondary" align="center">
        {t('pools.winner.totals', { points, exactHits: winner.exactHits })}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: SPACING.xxs, borderWidth: 2, borderColor: ACCENT_FILLS.pools },
  label: { marginTop: SPACING.sm, letterSpacing: 1 },
});
