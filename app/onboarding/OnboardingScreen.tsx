import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Logo, Wordmark } from '../../components/Logo';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SpringPressable } from '../../components/SpringPressable';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/theme';
import { useIsShortLayout } from '../../hooks/useIsShortLayout';
import { useAppDispatch } from '../../hooks/useStore';
import { completeOnboarding } from '../../store/settings';
import { FeatureList } from '../accounts/FeatureList';
import { LegalNotice } from '../accounts/LegalNotice';
import { SignInOptions } from '../accounts/SignInOptions';
import { LanguageControl } from '../settings/LanguageControl';

export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isShortLayout = useIsShortLayout();

  return (
    <Screen
      footer={
        <>
          <SignInOptions />
          <SpringPressable onPress={() => dispatch(completeOnboarding())} style={styles.skip}>
            <AppText variant="button" color="textSecondary" align="center">
              {t('accounts.onboarding.skip')}
            </AppText>
          </SpringPressable>
          <LegalNotice />
        </>
      }
    >
      <ScrollContent>
        <View style={styles.hero}>
          <View style={[styles.brand, isShortLayout && styles.inlineBrand]}>
            <Logo size={isShortLayout ? 56 : 96} />
            <Wordmark variant="score" />
          </View>
          <AppText color="textSecondary" align="center">
            {t('accounts.onboarding.tagline')}
          </AppText>
        </View>
        {/* The language choice must be visible without scrolling. */}
        {isShortLayout && <LanguageControl />}
        <FeatureList features={['live', 'pools', 'assistant']} />
        {!isShortLayout && <LanguageControl />}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    maxHeight: 270,
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingTop: SPACING.lg,
  },
  brand: { alignItems: 'center', justifyContent: 'center', gap: SPACING.md },
  inlineBrand: { flexDirection: 'row' },
  skip: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
