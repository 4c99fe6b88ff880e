import { zodResolver } from '@hookform/resolvers/zod';
import { useController, type UseControllerReturn, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import * as z from 'zod';

import { displayNameSchema, type User } from '../../domain/accounts/user';
import type { ErrorCode } from '../../domain/errors';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useToast } from '../../hooks/useToast';
import { saveProfileFields } from '../../store/account';
import { selectIsOnline } from '../../store/device';

const formSchema = z.object({ displayName: displayNameSchema });

export interface DisplayNameForm extends UseControllerReturn<z.input<typeof formSchema>> {
  canSubmit: boolean;
  isSaving: boolean;
  errorCode: ErrorCode | null;
  submitForm(): void;
}

export function useDisplayNameForm(profile: User): DisplayNameForm {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const { runAction, isBusy, errorCode } = useAsyncAction();
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(formSchema),
    values: { displayName: profile.displayName },
    resetOptions: { keepDirtyValues: true },
  });
  const controller = useController({ control, name: 'displayName' });

  const submitForm = handleSubmit(({ displayName }) =>
    runAction(async () => {
      await dispatch(saveProfileFields(profile.id, { displayName }));
      reset({ displayName }, { keepDirtyValues: false });
      Keyboard.dismiss();
      showSuccess(t('settings.name.done'));
    }),
  );
  const canSubmit = isOnline && controller.fieldState.isDirty;

  return { ...controller, canSubmit, isSaving: isBusy, errorCode, submitForm };
}
