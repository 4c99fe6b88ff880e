import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { SpringPressable } from '../../components/SpringPressable';
import { SPACING } from '../../constants/theme';
import type { Pool } from '../../domain/pools/pool';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { shareText } from '../../lib/device/sharing';

export function InviteCard({ pool }: { pool: Pool }): ReactElement {
  const { t } = useTranslation();
  const { publicBaseUrl } = useServices();
  const { showSuccess, showError } = useToast();
  const { name, inviteCode: code } = pool;

  function copyCode(): void {
    setStringAsync(code).then(() => showSuccess(t('pools.invite.copied')), showError);
  }

  function shareInvite(): void {
    const link = `${publicBaseUrl}/join/${code}`;
    shareText(t('pools.invite.message', { name, code, link })).catch(showError);
  }

  return (
    <Card style={styles.card}>
      <SpringPressable aria-label={t('pools.invite.copy', { code })} onPress={copyCode}>
        <View style={styles.label}>
          <AppText variant="caption" color="textMuted">
            {t('pools.invite.code')}
          </AppText>
          <Icon name="copy-outline" size={13} color="textMuted" />
        </View>
        <AppText variant="screenTitle" color="pools" style={styles.code}>
          {code}
        </AppText>
      </SpringPressable>
      <Button
        label={t('pools.invite.share')}
        variant="secondary"
        icon="share-outline"
        onPress={shareInvite}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
  },
  label: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  code: { letterSpacing: 3 },
});
