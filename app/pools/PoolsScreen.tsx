import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AdSlot } from '../../components/AdSlot';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { TabHeader } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { LinkCard } from '../../components/LinkCard';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionHeader } from '../../components/SectionHeader';
import { SPACING } from '../../constants/theme';
import { GLOBAL_POOL_ID } from '../../domain/pools/pool';
import { useFormatters } from '../../hooks/useFormatters';
import { useSignInPrompt } from '../../hooks/useSignInPrompt';
import { useAppSelector } from '../../hooks/useStore';
import { selectPendingAction, selectUserId } from '../../store/session';
import { useGlobalRank } from './hooks/useGlobalRank';
import { useIsConnected } from './hooks/useIsConnected';
import { useMembership } from './hooks/useMembers';
import { PoolList } from './PoolList';
import { PredictionProgressCard } from './predictions/PredictionProgressCard';
import { SaveFailureNotices } from './predictions/SaveFailureNotices';
import { ExactHitConfetti } from './results/ExactHitConfetti';
import { PointRules, ScoringRulesSheet } from './ScoringRules';
import { GuestState } from './states/GuestState';
import { PoolConnectionBanner } from './states/PoolConnectionBanner';

function CreateAndJoinButtons({ onCreate }: { onCreate(): void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isConnected = useIsConnected();
  return (
    <View style={styles.buttons}>
      <Button
        label={t('pools.list.create')}
        variant="secondary"
        icon="add"
        isDisabled={!isConnected}
        onPress={onCreate}
        style={styles.button}
      />
      <Button
        label={t('pools.list.join')}
        variant="secondary"
        icon="key-outline"
        isDisabled={!isConnected}
        onPress={() => navigation.navigate('JoinPool')}
        style={styles.button}
      />
    </View>
  );
}

function GlobalLeaderboardCard({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatOrdinal } = useFormatters();
  const globalRank = useGlobalRank(userId);
  const rankText =
    globalRank &&
    t('pools.global.ownRank', {
      rank: formatOrdinal(globalRank.rank),
      total: globalRank.memberCount,
    });
  return (
    <LinkCard
      icon="earth"
      accent="matches"
      title={t('pools.global.title')}
      subtitle={rankText ?? t('pools.global.tagline')}
      onPress={() => navigation.navigate('GlobalLeaderboard')}
    />
  );
}

function GlobalPoolConfetti({ userId }: { userId: string }): ReactElement | null {
  const { data: membership } = useMembership(GLOBAL_POOL_ID, userId);
  return membership ? <ExactHitConfetti exactHits={membership.exactHits} /> : null;
}

function SignedInContent({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <SaveFailureNotices />
      <PredictionProgressCard userId={userId} />
      <SectionHeader title={t('pools.list.title')} />
      <PoolList />
      <CreateAndJoinButtons onCreate={() => navigation.navigate('CreatePool')} />
      <GlobalLeaderboardCard userId={userId} />
    </>
  );
}

function GuestContent(): ReactElement {
  const { t } = useTranslation();
  const promptSignIn = useSignInPrompt();
  const pendingAction = useAppSelector(selectPendingAction);
  return (
    <>
      {pendingAction?.type === 'joinPool' && (
        <Banner
          icon="mail-unread-outline"
          message={t('pools.guest.pendingInvite', { code: pendingAction.code })}
          onPress={() => promptSignIn(pendingAction)}
        />
      )}
      <Card style={styles.guestCard}>
        <GuestState />
      </Card>
      <CreateAndJoinButtons onCreate={() => promptSignIn({ type: 'createPool' })} />
      <Card>
        <PointRules />
      </Card>
    </>
  );
}

export function PoolsScreen(): ReactElement {
  const { t } = useTranslation();
  const userId = useAppSelector(selectUserId);
  const [isRulesSheetOpen, setIsRulesSheetOpen] = useState(false);
  const rulesButton = (
    <IconButton
      icon="help"
      label={t('pools.scoring.title')}
      onPress={() => setIsRulesSheetOpen(true)}
    />
  );

  return (
    <Screen
      header={
        <>
          <TabHeader title={t('common.tabs.Pools')} action={rulesButton} />
          <PoolConnectionBanner />
        </>
      }
    >
      <ScrollContent>
        {userId === null ? <GuestContent /> : <SignedInContent userId={userId} />}
        <AdSlot />
      </ScrollContent>
      {userId !== null && <GlobalPoolConfetti userId={userId} />}
      {isRulesSheetOpen && <ScoringRulesSheet onClose={() => setIsRulesSheetOpen(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: SPACING.md },
  button: { flex: 1, paddingHorizontal: SPACING.sm },
  guestCard: { padding: 0 },
});
