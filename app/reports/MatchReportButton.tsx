import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { getOfferedReportKind } from '../../domain/reports/availability';
import type { Match } from '../../domain/tournament/match';
import { useClockValue } from '../../hooks/useClock';
import { useIsPremium } from '../../hooks/useIsPremium';
import { REPORT_ICONS } from './reportIcons';

/** Opens the analysis or the summary, by way of the Premium screen for a user without Premium. */
export function MatchReportButton({ match }: { match: Match }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPremium = useIsPremium();
  const kind = useClockValue((now) => getOfferedReportKind(match, now));
  if (kind === null) return null;

  const routeName = isPremium ? 'MatchReport' : 'Premium';
  return (
    <Button
      label={t(`reports.titles.${kind}`)}
      variant="secondary"
      icon={isPremium ? REPORT_ICONS[kind] : 'lock-closed'}
      onPress={() => navigation.navigate(routeName, { matchId: match.id, kind })}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
