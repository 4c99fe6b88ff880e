import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { FormCard } from '../../components/FormCard';
import { Header } from '../../components/Header';
import { NotFoundScreen } from '../../components/NotFoundScreen';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { type ReportKind, reportKindSchema } from '../../domain/reports/aiReport';
import type { Match } from '../../domain/tournament/match';
import { useIsPremium } from '../../hooks/useIsPremium';
import { useAppSelector } from '../../hooks/useStore';
import { selectMatch } from '../../store/tournament';
import type { StackScreenProps } from '../navigation/routes';
import { ForecastCard } from './ForecastCard';
import { AverageFiguresCard, MatchFiguresCard } from './KeyFiguresCard';
import { PremiumBadge } from './PremiumBadge';
import { ReportScoreCard } from './ReportScoreCard';
import { ReportSection } from './ReportSection';

interface ReportProps {
  match: Match;
  kind: ReportKind;
}

function LockedCard({ match, kind }: ReportProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  // The Premium screen replaces itself with the report after a purchase.
  function openPremium(): void {
    navigation.dispatch(StackActions.replace('Premium', { matchId: match.id, kind }));
  }

  return (
    <Card style={styles.lockedCard}>
      <EmptyState
        illustration="diamond"
        title={t(`reports.locked.titles.${kind}`)}
        message={t(`reports.locked.messages.${kind}`)}
        action={{ label: t('reports.locked.action'), accent: 'pools', onPress: openPremium }}
      />
    </Card>
  );
}

function PremiumContent({ match, kind }: ReportProps): ReactElement {
  if (kind === 'PREMATCH') {
    return (
      <>
        <ForecastCard match={match} />
        <ReportSection match={match} kind={kind} />
        <AverageFiguresCard match={match} />
      </>
    );
  }
  return (
    <>
      <ReportSection match={match} kind={kind} />
      <MatchFiguresCard match={match} />
      <ForecastCard match={match} />
    </>
  );
}

export function MatchReportScreen({ route }: StackScreenProps<'MatchReport'>): ReactElement {
  const { t } = useTranslation();
  const isPremium = useIsPremium();
  const match = useAppSelector((state) => selectMatch(state, route.params.matchId));
  // A deep link can carry any string as `kind`.
  const kind = reportKindSchema.safeParse(route.params.kind).data;
  if (!match || !kind) return <NotFoundScreen />;

  return (
    <Screen header={<Header title={t(`reports.titles.${kind}`)} action={<PremiumBadge />} />}>
      <ScrollContent>
        <ReportScoreCard match={match} />
        {isPremium ? (
          <PremiumContent match={match} kind={kind} />
        ) : (
          <LockedCard match={match} kind={kind} />
        )}
        <FormCard match={match} />
      </ScrollContent>
    </Screen>
  );
}

// `EmptyState` has its own padding.
const styles = StyleSheet.create({ lockedCard: { padding: 0 } });
