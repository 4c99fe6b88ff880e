import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Header } from '../../components/Header';
import { Logo } from '../../components/Logo';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SPACING } from '../../constants/theme';
import { useIsShortLayout } from '../../hooks/useIsShortLayout';
import { useAppSelector } from '../../hooks/useStore';
import { selectPendingAction } from '../../store/session';
import { FeatureList } from './FeatureList';
import { LegalNotice } from './LegalNotice';
import { SignInOptions } from './SignInOptions';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const isShortLayout = useIsShortLayout();
  const reason = useAppSelector(selectPendingAction)?.type ?? 'general';

  return (
    <Screen
      header={<Header />}
      footer={
        <View style={styles.footer}>
          <SignInOptions />
          <LegalNotice />
        </View>
      }
    >
      <ScrollContent>
        <View style={styles.hero}>
          <Logo size={isShortLayout ? 56 : 96} />
          <View style={styles.text}>
            <AppText role="heading" variant="screenTitle" align="center">
              {t(`accounts.prompts.${reason}.title`)}
            </AppText>
            <AppText color="textSecondary" align="center">
              {t(`accounts.prompts.${reason}.message`)}
            </AppText>
          </View>
        </View>
        <FeatureList features={['follows', 'pools', 'ranking']} />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    maxHeight: 260,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
  },
  text: { gap: SPACING.xs },
  footer: { gap: SPACING.lg },
});
