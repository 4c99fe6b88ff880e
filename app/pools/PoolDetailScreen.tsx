import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { ListCard } from '../../components/ListCard';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectIsTournamentOver, setLastOpenedPoolId } from '../../store/pools';
import type { StackScreenProps } from '../navigation/routes';
import { InviteCard } from './InviteCard';
import { LeaderboardImageSheet } from './leaderboard/LeaderboardImageSheet';
import { LeaderboardList } from './leaderboard/LeaderboardList';
import { LiveMatchLink } from './leaderboard/LiveMatchLink';
import { WinnerCard } from './leaderboard/WinnerCard';
import { ExactHitConfetti } from './results/ExactHitConfetti';
import { PoolConnectionBanner } from './states/PoolConnectionBanner';
import { type LoadedPool, PoolLoader } from './states/PoolLoader';

const RANKING_VIEWS = ['provisional', 'confirmed'] as const;
type RankingView = (typeof RANKING_VIEWS)[number];

interface PoolDetailProps extends LoadedPool {
  isNew: boolean;
}

function PoolDetail({ leaderboard, subscription, isNew }: PoolDetailProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isTournamentOver = useAppSelector(selectIsTournamentOver);
  const [view, setView] = useState<RankingView>('provisional');
  const [isImageSheetOpen, setIsImageSheetOpen] = useState(false);

  const { pool, liveMatches, confirmedEntries, currentEntries, ownEntry } = leaderboard;
  const poolId = pool.id;
  const entries = view === 'provisional' ? currentEntries : confirmedEntries;
  const isLive = liveMatches.length > 0;
  const [leader] = currentEntries;
  const ownConfirmedEntry = confirmedEntries.find(({ userId }) => userId === ownEntry.userId);

  useFocusEffect(
    useCallback(() => {
      dispatch(setLastOpenedPoolId(poolId));
    }, [dispatch, poolId]),
  );

  const headerButtons = (
    <>
      <IconButton
        icon="share-outline"
        label={t('pools.image.title')}
        onPress={() => setIsImageSheetOpen(true)}
      />
      <IconButton
        icon="settings-outline"
        label={t('pools.settings.title')}
        onPress={() => navigation.navigate('PoolSettings', { poolId })}
      />
    </>
  );

  const listHeader = (
    <>
      {isNew && (
        <EmptyState
          illustration="trophy"
          title={t('pools.invite.readyTitle')}
          message={t('pools.invite.readyMessage')}
        />
      )}
      {isNew && <InviteCard pool={pool} />}
      {isTournamentOver && leader && leader.points > 0 && <WinnerCard winner={leader} />}
      {isLive && (
        <ListCard>
          {liveMatches.map((match) => (
            <LiveMatchLink key={match.id} match={match} />
          ))}
        </ListCard>
      )}
      {isLive && (
        <SegmentedControl<RankingView>
          options={RANKING_VIEWS.map((value) => ({
            value,
            label: t(`pools.leaderboard.${value}`),
          }))}
          selectedValue={view}
          onSelect={setView}
        />
      )}
    </>
  );

  return (
    <Screen
      header={
        <>
          <Header title={pool.name} action={headerButtons} />
          <PoolConnectionBanner subscription={subscription} />
        </>
      }
      footer={
        <Button
          label={t(isTournamentOver ? 'predictions.seeResults' : 'predictions.title')}
          accent="predictions"
          onPress={() =>
            navigation.navigate(
              'Predict',
              isTournamentOver ? { poolId, view: 'results' } : undefined,
            )
          }
        />
      }
    >
      <LeaderboardList
        entries={entries}
        header={listHeader}
        footer={!isNew && <InviteCard pool={pool} />}
      />
      {ownConfirmedEntry && <ExactHitConfetti exactHits={ownConfirmedEntry.exactHits} />}
      {isImageSheetOpen && (
        <LeaderboardImageSheet
          poolName={pool.name}
          entries={entries}
          liveMatches={view === 'provisional' ? liveMatches : []}
          onClose={() => setIsImageSheetOpen(false)}
        />
      )}
    </Screen>
  );
}

export function PoolDetailScreen({ route }: StackScreenProps<'PoolDetail'>): ReactElement {
  const { poolId, isNew = false } = route.params;
  return (
    <PoolLoader poolId={poolId}>
      {(loadedPool) => <PoolDetail {...loadedPool} isNew={isNew} />}
    </PoolLoader>
  );
}
