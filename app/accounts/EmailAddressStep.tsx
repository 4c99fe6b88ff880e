import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { TextField } from '../../components/TextField';
import { emailAddressSchema, MAX_EMAIL_ADDRESS_LENGTH } from '../../domain/accounts/emailSignIn';
import type { ErrorCode } from '../../domain/errors';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsOnline } from '../../store/device';
import { EmailStep, EmailStepHeading } from './EmailStep';

const formSchema = z.object({ email: emailAddressSchema });

interface EmailAddressStepProps {
  initialEmail: string;
  linkErrorCode: ErrorCode | null;
  onSend(email: string): Promise<void>;
}

export function EmailAddressStep({
  initialEmail,
  linkErrorCode,
  onSend,
}: EmailAddressStepProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  const { runAction, isBusy, errorCode } = useAsyncAction();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: initialEmail },
  });
  const { field, fieldState } = useController({ control, name: 'email' });
  const submitForm = handleSubmit(({ email }) => runAction(() => onSend(email)));

  return (
    <EmailStep
      errorCode={errorCode ?? linkErrorCode}
      footer={
        <Button
          label={t('accounts.address.submit')}
          isBusy={isBusy}
          isDisabled={!isOnline}
          onPress={submitForm}
        />
      }
    >
      <Card>
        <EmailStepHeading
          title={t('accounts.address.title')}
          message={t('accounts.address.message')}
        />
        <TextField
          ref={field.ref}
          label={t('accounts.address.label')}
          hint={t('accounts.address.hint')}
          errorMessage={fieldState.error && t('accounts.address.invalid')}
          value={field.value}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          onSubmitEditing={isOnline ? () => submitForm() : undefined}
          maxLength={MAX_EMAIL_ADDRESS_LENGTH}
          autoFocus
          autoCapitalize="none"
          autoComplete="email"
          autoCorrect={false}
          inputMode="email"
          returnKeyType="send"
        />
      </Card>
    </EmailStep>
  );
}
