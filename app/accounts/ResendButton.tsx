import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { SECOND_MS } from '../../domain/time';
import { useClockValue } from '../../hooks/useClock';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsOnline } from '../../store/device';

const RESEND_DELAY_MS = 30 * SECOND_MS;

interface ResendButtonProps {
  requestedAt: number;
  variant: 'filled' | 'link';
  isBusy: boolean;
  onPress(): void;
}

/** Counts down first, so that repeated presses do not use up the address's rate limit. */
export function ResendButton({ requestedAt, ...buttonProps }: ResendButtonProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  const remainingSeconds = useClockValue((now) =>
    Math.max(0, Math.ceil((requestedAt + RESEND_DELAY_MS - now) / SECOND_MS)),
  );

  if (remainingSeconds === 0) {
    return <Button label={t('accounts.resend.submit')} isDisabled={!isOnline} {...buttonProps} />;
  }
  return (
    <View style={styles.countdown}>
      <AppText variant="rowLabel" color="textMuted" align="center">
        {t('accounts.resend.countdown', { seconds: remainingSeconds })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ countdown: { minHeight: 48, justifyContent: 'center' } });
