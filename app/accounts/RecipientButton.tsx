import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { SpringPressable } from '../../components/SpringPressable';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../constants/theme';
import { useControlColor } from '../../hooks/useControlColor';

interface RecipientButtonProps {
  email: string;
  onPress(): void;
}

/** Shows where the mail went, and leads back to the address form. */
export function RecipientButton({ email, onPress }: RecipientButtonProps): ReactElement {
  const { t } = useTranslation();
  const backgroundColor = useControlColor();
  return (
    <SpringPressable
      aria-label={t('accounts.code.changeAddress', { email })}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor }]}
    >
      <AppText variant="rowLabel" style={styles.email}>
        {email}
      </AppText>
      <AppText variant="label" color="primary">
        {t('accounts.code.change')}
      </AppText>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.banner,
  },
  email: { flex: 1 },
});
