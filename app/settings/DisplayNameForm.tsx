import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import * as z from 'zod';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DiscardChangesGuard } from '../../components/DiscardChangesGuard';
import { ErrorBanner } from '../../components/ErrorBanner';
import { TextField } from '../../components/TextField';
import {
  displayNameSchema,
  MAX_DISPLAY_NAME_LENGTH,
  MIN_DISPLAY_NAME_LENGTH,
  type User,
} from '../../domain/accounts/user';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useToast } from '../../hooks/useToast';
import { saveDisplayName } from '../../store/account';
import { selectIsOnline } from '../../store/device';

const formSchema = z.object({ displayName: displayNameSchema });
const LENGTH_RANGE = { min: MIN_DISPLAY_NAME_LENGTH, max: MAX_DISPLAY_NAME_LENGTH };

export function DisplayNameForm({ profile }: { profile: User }): ReactElement {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const { runAction, isBusy, errorCode } = useAsyncAction();
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { displayName: profile.displayName },
  });
  const { field, fieldState } = useController({ control, name: 'displayName' });

  const submitForm = handleSubmit(({ displayName }) =>
    runAction(async () => {
      await dispatch(saveDisplayName(profile.id, displayName));
      reset({ displayName });
      Keyboard.dismiss();
      showSuccess(t('settings.name.done'));
    }),
  );
  const canSubmit = isOnline && fieldState.isDirty;

  return (
    <Card>
      <TextField
        ref={field.ref}
        label={t('settings.name.label')}
        hint={t('settings.name.hint')}
        errorMessage={fieldState.error && t('settings.name.invalid', LENGTH_RANGE)}
        value={field.value}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        onSubmitEditing={canSubmit ? () => submitForm() : undefined}
        autoCapitalize="words"
        autoComplete="nickname"
        autoCorrect={false}
        returnKeyType="done"
      />
      <ErrorBanner errorCode={errorCode} />
      {fieldState.isDirty && (
        <Button
          label={t('common.save')}
          isBusy={isBusy}
          isDisabled={!canSubmit}
          onPress={submitForm}
        />
      )}
      <DiscardChangesGuard hasChanges={fieldState.isDirty} />
    </Card>
  );
}
