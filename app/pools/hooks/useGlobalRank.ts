import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { GLOBAL_POOL_ID } from '../../../domain/pools/pool';
import type { RankedMember } from '../../../domain/pools/ranking';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { refreshGlobalRank, selectGlobalRank } from '../../../store/pools';
import { useMembership } from './useMembers';

interface GlobalRank extends RankedMember {
  memberCount: number;
}

/** The signed-in user's global membership with its rank; null until both are known. */
export function useGlobalRank(userId: string): GlobalRank | null {
  const dispatch = useAppDispatch();
  const globalRank = useAppSelector(selectGlobalRank);
  const { data: membership } = useMembership(GLOBAL_POOL_ID, userId);

  useFocusEffect(
    useCallback(() => {
      if (membership) void dispatch(refreshGlobalRank(membership.points));
    }, [dispatch, membership]),
  );

  return membership && globalRank ? { ...membership, ...globalRank } : null;
}
