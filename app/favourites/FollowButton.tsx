import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { Button } from '../../components/Button';
import type { FollowTarget } from '../../domain/follows/follow';
import { useSignInPrompt } from '../../hooks/useSignInPrompt';
import { useAppSelector } from '../../hooks/useStore';
import { followTarget, unfollowTarget } from '../../store/followEditing';
import { selectFollow } from '../../store/follows';
import { selectUserId } from '../../store/session';
import { useFollowWrite } from './useFollowWrite';

interface FollowButtonProps {
  target: FollowTarget;
  style?: StyleProp<ViewStyle>;
}

export function FollowButton({ target, style }: FollowButtonProps): ReactElement {
  const { t } = useTranslation();
  const promptSignIn = useSignInPrompt();
  const runWrite = useFollowWrite();
  const userId = useAppSelector(selectUserId);
  const follow = useAppSelector((state) => selectFollow(state, target.targetId));

  function toggleFollow(): void {
    if (userId === null) promptSignIn({ type: 'follow', target });
    else runWrite(follow ? unfollowTarget(follow) : followTarget(userId, target));
  }

  return (
    <Button
      label={t(follow ? 'favourites.following' : 'favourites.follow')}
      icon={follow ? 'star' : 'star-outline'}
      variant={follow ? 'secondary' : 'filled'}
      onPress={toggleFollow}
      style={style}
    />
  );
}
