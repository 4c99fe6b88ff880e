import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { SpringPressable } from '../../components/SpringPressable';
import { SPACING } from '../../constants/theme';
import { useLegalPages } from '../../hooks/useLegalPages';

const LINKED_PAGES = ['terms', 'privacy'] as const;

export function SubscriptionTerms(): ReactElement {
  const { t } = useTranslation();
  const openLegalPage = useLegalPages();
  return (
    <View>
      <AppText variant="footnote" color="textMuted" align="center">
        {t('premium.renewalTerms')}
      </AppText>
      <View style={styles.links}>
        {LINKED_PAGES.map((page) => (
          <SpringPressable
            key={page}
            role="link"
            hitSlop={SPACING.md}
            onPress={() => openLegalPage(page)}
          >
            <AppText variant="footnote" color="textSecondary" style={styles.link}>
              {t(`premium.${page}`)}
            </AppText>
          </SpringPressable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.xl },
  link: { paddingVertical: SPACING.xxs, textDecorationLine: 'underline' },
});
