import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '../constants/theme';
import { useGoBack } from '../hooks/useGoBack';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface HeaderProps {
  title?: string;
  /** Shown in the title's position. */
  children?: ReactNode;
  action?: ReactNode;
}

/** The header of a pushed screen. */
export function Header({ title, children, action }: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <View style={styles.header}>
      <IconButton icon="chevron-back" label={t('common.back')} onPress={goBack} />
      <View style={styles.title}>
        {title !== undefined && (
          <AppText role="heading" variant="cardTitle" numberOfLines={2} adjustsFontSizeToFit>
            {title}
          </AppText>
        )}
        {children}
      </View>
      {action}
    </View>
  );
}

interface TabHeaderProps {
  title: string;
  action?: ReactNode;
}

export function TabHeader({ title, action }: TabHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="screenTitle" style={styles.tabTitle}>
        {title}
      </AppText>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  title: { flex: 1 },
  tabTitle: { flexGrow: 1 },
});
