import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Illustration } from '../../components/Illustration';
import { SPACING } from '../../constants/theme';
import {
  FREE_DAILY_QUESTION_LIMIT,
  getQuotaResetTime,
  PREMIUM_DAILY_QUESTION_LIMIT,
} from '../../domain/assistant/quota';
import { useClockValue } from '../../hooks/useClock';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsPremium } from '../../hooks/useIsPremium';

/** Says when the questions return, and offers Premium to a user without it. */
export function LimitCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTime } = useFormatters();
  const isPremium = useIsPremium();
  const values = {
    time: formatTime(useClockValue(getQuotaResetTime)),
    freeLimit: FREE_DAILY_QUESTION_LIMIT,
    premiumLimit: PREMIUM_DAILY_QUESTION_LIMIT,
  };

  return (
    <Card>
      <View style={styles.heading}>
        <Illustration name="diamond" size={48} />
        <AppText role="heading" variant="cardTitle" style={styles.title}>
          {t('assistant.limit.title')}
        </AppText>
      </View>
      <AppText color="textSecondary">
        {t(isPremium ? 'assistant.limit.premiumMessage' : 'assistant.limit.freeMessage', values)}
      </AppText>
      {!isPremium && (
        <Button
          label={t('assistant.limit.upgrade')}
          accent="pools"
          onPress={() => navigation.navigate('Premium')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
});
