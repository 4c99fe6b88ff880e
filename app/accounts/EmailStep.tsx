import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ErrorBanner } from '../../components/ErrorBanner';
import { Header } from '../../components/Header';
import { Illustration } from '../../components/Illustration';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SPACING } from '../../constants/theme';
import type { ErrorCode } from '../../domain/errors';
import { SignInOfflineBanner } from './SignInOfflineBanner';

interface EmailStepProps {
  errorCode?: ErrorCode | null;
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame that every state of Email Sign In shares. */
export function EmailStep({ errorCode = null, footer, children }: EmailStepProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t('common.signIn')} />} footer={footer}>
      <ScrollContent>
        <SignInOfflineBanner />
        <ErrorBanner errorCode={errorCode} />
        {children}
      </ScrollContent>
    </Screen>
  );
}

interface EmailStepHeadingProps {
  title: string;
  message: string;
}

/** It is one row high, so that the field below it stays above the keyboard on a small phone. */
export function EmailStepHeading({ title, message }: EmailStepHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      <Illustration name="mail" size={56} />
      <View style={styles.text}>
        <AppText role="heading" variant="cardTitle">
          {title}
        </AppText>
        <AppText variant="footnote" color="textSecondary">
          {message}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginBottom: SPACING.xs,
  },
  text: { flex: 1, gap: SPACING.xxs },
});
