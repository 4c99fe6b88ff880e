import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { SPACING } from '../../../constants/theme';
import type { MembershipTotals } from '../../../domain/pools/scoring';

const SINGLE_LINE = { numberOfLines: 1, adjustsFontSizeToFit: true };

export function LeaderboardHeadings(): ReactElement {
  const { t } = useTranslation();
  return (
    <View aria-hidden style={styles.headings}>
      {(['exact', 'outcome', 'points'] as const).map((column) => (
        <AppText
          key={column}
          variant="caption"
          color="textMuted"
          style={styles[column]}
          {...SINGLE_LINE}
        >
          {t(`pools.leaderboard.${column}`)}
        </AppText>
      ))}
    </View>
  );
}

export function LeaderboardTotals({ totals }: { totals: MembershipTotals }): ReactElement {
  return (
    <View style={styles.totals}>
      <AppText variant="rowLabel" color="textSecondary" style={styles.exactValue} {...SINGLE_LINE}>
        {totals.exactHits}
      </AppText>
      <AppText variant="rowLabel" color="textSecondary" style={styles.outcome}>
        {totals.outcomeHits}
      </AppText>
      <AppText variant="rowValue" style={styles.points} {...SINGLE_LINE}>
        {totals.points}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  headings: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
  },
  totals: { flexDirection: 'row', alignItems: 'center' },
  exact: { width: 40, textAlign: 'center' },
  // Narrower than its heading but centred under it, which leaves more width for the name.
  exactValue: { width: 20, marginRight: 10, textAlign: 'center' },
  outcome: { width: 54, textAlign: 'center' },
  points: { width: 32, textAlign: 'right' },
});
