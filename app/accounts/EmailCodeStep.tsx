import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { SIGN_IN_CODE_LENGTH, SIGN_IN_LINK_LIFETIME_MS } from '../../domain/accounts/emailSignIn';
import type { ErrorCode } from '../../domain/errors';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useClockValue } from '../../hooks/useClock';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useToast } from '../../hooks/useToast';
import { selectIsOnline } from '../../store/device';
import type { EmailRequest } from '../../store/session';
import { signInWithEmail } from '../../store/signIn';
import { CodeField } from './CodeField';
import { EmailStep, EmailStepHeading } from './EmailStep';
import { RecipientButton } from './RecipientButton';
import { ResendButton } from './ResendButton';

/** After one of these errors, only a new mail can sign the user in. */
const TERMINAL_ERROR_CODES: ErrorCode[] = [
  'SIGN_IN_LINK_EXPIRED',
  'SIGN_IN_LINK_USED',
  'SIGN_IN_ATTEMPTS_EXHAUSTED',
];

interface EmailCodeStepProps {
  request: EmailRequest;
  linkErrorCode: ErrorCode | null;
  onSend(email: string): Promise<void>;
  onChangeAddress(): void;
}

export function EmailCodeStep({
  request: { email, verifier, requestedAt },
  linkErrorCode,
  onSend,
  onChangeAddress,
}: EmailCodeStepProps): ReactElement {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const isExpired = useClockValue((now) => now >= requestedAt + SIGN_IN_LINK_LIFETIME_MS);
  const verification = useAsyncAction();
  const resend = useAsyncAction();
  const [code, setCode] = useState('');

  function canSubmitCode(digits: string): boolean {
    return isOnline && digits.length === SIGN_IN_CODE_LENGTH;
  }

  function submitCode(digits: string): void {
    void verification.runAction(() => dispatch(signInWithEmail({ code: digits, verifier })));
  }

  function changeCode(digits: string): void {
    setCode(digits);
    verification.clearError();
    if (canSubmitCode(digits)) submitCode(digits);
  }

  async function resendEmail(): Promise<void> {
    await onSend(email);
    showSuccess(t('accounts.resend.done'));
  }

  const resendProps = {
    requestedAt,
    isBusy: resend.isBusy,
    onPress: () => resend.runAction(resendEmail),
  };
  const errorCode = isExpired ? 'SIGN_IN_LINK_EXPIRED' : verification.errorCode;

  if (errorCode && TERMINAL_ERROR_CODES.includes(errorCode)) {
    return (
      <EmailStep
        errorCode={resend.errorCode}
        footer={<ResendButton variant="filled" {...resendProps} />}
      >
        <RecipientButton email={email} onPress={onChangeAddress} />
        <EmptyState
          illustration="mail"
          title={t('accounts.code.unusableTitle')}
          message={t(`errors.${errorCode}`)}
        />
      </EmailStep>
    );
  }

  return (
    <EmailStep
      errorCode={resend.errorCode ?? linkErrorCode}
      footer={
        <Button
          label={t('common.signIn')}
          isBusy={verification.isBusy}
          isDisabled={!canSubmitCode(code)}
          onPress={() => submitCode(code)}
        />
      }
    >
      <Card>
        <EmailStepHeading title={t('accounts.code.title')} message={t('accounts.code.message')} />
        <CodeField
          code={code}
          errorMessage={errorCode ? t(`errors.${errorCode}`) : undefined}
          onChange={changeCode}
        />
      </Card>
      <RecipientButton email={email} onPress={onChangeAddress} />
      <ResendButton variant="link" {...resendProps} />
    </EmailStep>
  );
}
