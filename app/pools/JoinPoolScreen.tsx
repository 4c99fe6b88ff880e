import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { DomainError } from '../../domain/errors';
import { parseInviteCode } from '../../domain/pools/inviteCode';
import { joinPoolRequestSchema } from '../../domain/pools/requests';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { useSignInPrompt } from '../../hooks/useSignInPrompt';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { joinPool } from '../../lib/api/pools';
import { playSuccessHaptic } from '../../lib/device/haptics';
import { selectUserId, setPendingAction } from '../../store/session';
import type { StackScreenProps } from '../navigation/routes';
import { InviteCodeField } from './forms/InviteCodeField';
import { PoolFormScreen } from './forms/PoolFormScreen';
import { useIsConnected } from './hooks/useIsConnected';

export function JoinPoolScreen({ navigation, route }: StackScreenProps<'JoinPool'>): ReactElement {
  const { t } = useTranslation();
  const { firebase } = useServices();
  const dispatch = useAppDispatch();
  const promptSignIn = useSignInPrompt();
  const { runAction, isBusy, errorCode, clearError } = useAsyncAction();
  const isGuest = useAppSelector(selectUserId) === null;
  const isConnected = useIsConnected();
  const linkText = route.params?.code ?? '';
  const linkedCode = parseInviteCode(linkText);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(joinPoolRequestSchema),
    values: { code: linkedCode ?? linkText },
  });

  // A guest may close the app, or sign in from another screen, before pressing the button.
  useEffect(() => {
    if (isGuest && linkedCode) dispatch(setPendingAction({ type: 'joinPool', code: linkedCode }));
  }, [dispatch, isGuest, linkedCode]);

  async function joinAndOpenPool(text: string): Promise<void> {
    const code = parseInviteCode(text);
    if (code === null) throw new DomainError('INVITE_CODE_NOT_FOUND', 'text holds no invite code');
    if (isGuest) {
      promptSignIn({ type: 'joinPool', code });
      return;
    }
    const { poolId } = await joinPool(firebase, { code });
    playSuccessHaptic();
    if (navigation.isFocused()) navigation.replace('PoolDetail', { poolId });
  }

  const submitForm = handleSubmit(({ code }) => {
    if (isConnected) void runAction(() => joinAndOpenPool(code));
  });

  return (
    <PoolFormScreen
      title={t('pools.join.title')}
      submitLabel={t(isGuest ? 'pools.join.signIn' : 'pools.join.submit')}
      isBusy={isBusy}
      isConnected={isConnected}
      onSubmit={submitForm}
    >
      {linkedCode !== null && (
        // Without the wrapper, EmptyState grows and pushes the field to the bottom.
        <View>
          <EmptyState
            illustration="trophy"
            title={t('pools.join.invitedTitle')}
            message={t('pools.join.invitedMessage')}
          />
        </View>
      )}
      <InviteCodeField
        control={control}
        autoFocus={linkedCode === null}
        errorMessage={errorCode === null ? undefined : t(`errors.${errorCode}`)}
        onChange={clearError}
        onSubmit={submitForm}
      />
    </PoolFormScreen>
  );
}
