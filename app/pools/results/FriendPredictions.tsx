import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import {
  listMemberPredictions,
  type MemberPrediction,
} from '../../../domain/pools/provisionalRanking';
import { formatScore, isMatchInPlay, type Match } from '../../../domain/tournament/match';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { setLastOpenedPoolId } from '../../../store/pools';
import { selectUserId } from '../../../store/session';
import { useMembers } from '../hooks/useMembers';
import { usePrivatePoolOptions } from '../hooks/usePools';
import { usePredictions } from '../hooks/usePredictions';
import { SubscriptionFallback } from '../states/SubscriptionFallback';
import { PointsBadge } from './PointsBadge';

interface FriendPredictionsProps {
  match: Match;
  poolId: string;
}

function MemberPredictionRow({ member, score, points }: MemberPrediction): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { poolId, userId, displayName: name } = member;
  const isOwn = useAppSelector(selectUserId) === userId;
  const title = isOwn ? t('pools.ownName', { name }) : name;
  const description = score
    ? `${formatScore(score)}, ${t('pools.points', { count: points })}`
    : t('predictions.noPrediction');

  return (
    <ListRow
      title={title}
      titleColor={isOwn ? 'pools' : 'textPrimary'}
      accessibilityLabel={`${title}, ${description}`}
      hasChevron={false}
      trailing={
        score ? (
          <>
            <AppText variant="rowValue">{formatScore(score)}</AppText>
            <PointsBadge points={points} />
          </>
        ) : (
          <AppText variant="label" color="textMuted">
            {description}
          </AppText>
        )
      }
      onPress={() => navigation.navigate('PoolMember', { poolId, userId })}
    />
  );
}

function MemberPredictionList({ match, poolId }: FriendPredictionsProps): ReactElement {
  const members = useMembers(poolId);
  const predictions = usePredictions([match], { poolId });
  if (!members.data) return <SubscriptionFallback subscription={members} />;
  if (!predictions.data) return <SubscriptionFallback subscription={predictions} />;
  return (
    <ListCard>
      {listMemberPredictions(members.data, match, predictions.data).map((memberPrediction) => (
        <MemberPredictionRow key={memberPrediction.member.userId} {...memberPrediction} />
      ))}
    </ListCard>
  );
}

/** What the members of a private pool predicted for a match that has started. */
export function FriendPredictions({ match, poolId }: FriendPredictionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const poolOptions = usePrivatePoolOptions();

  return (
    <>
      <SectionHeader
        title={t('predictions.match.friends')}
        link={{
          label: t('predictions.match.leaderboard'),
          onPress: () => navigation.navigate('PoolDetail', { poolId }),
        }}
      />
      <ChipRow>
        {poolOptions.map(({ value, label }) => (
          <Chip
            key={value}
            label={label}
            accent="pools"
            isSelected={value === poolId}
            onPress={() => dispatch(setLastOpenedPoolId(value))}
          />
        ))}
      </ChipRow>
      <MemberPredictionList match={match} poolId={poolId} />
      {isMatchInPlay(match) && (
        <AppText variant="footnote" color="textMuted" align="center">
          {t('predictions.match.provisional')}
        </AppText>
      )}
    </>
  );
}
