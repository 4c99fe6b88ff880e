import { useLinkTo } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/theme';
import { useIsAdAllowed } from '../hooks/useIsAdAllowed';
import { useServices } from '../hooks/useServices';
import { useAppSelector } from '../hooks/useStore';
import type { Ad } from '../lib/services/AdSource';
import { selectLanguage } from '../store/settings';
import { AppText } from './AppText';
import { Card } from './Card';
import { IconTile } from './IconTile';
import { SpringPressable } from './SpringPressable';

/** The free tier's banner. Renders nothing for Premium or when the ad fails. */
export function AdSlot(): ReactElement | null {
  return useIsAdAllowed() ? <AdBanner /> : null;
}

/** Null while the ad loads, and after a failure. */
function useAd(): Ad | null {
  const { adSource } = useServices();
  const language = useAppSelector(selectLanguage);
  const [ad, setAd] = useState<Ad | null>(null);

  useEffect(() => {
    let isCurrent = true;
    void adSource
      .loadAd(language)
      .catch(() => null)
      .then((loadedAd) => {
        if (isCurrent) setAd(loadedAd);
      });
    return () => {
      isCurrent = false;
    };
  }, [adSource, language]);

  return ad;
}

function AdBanner(): ReactElement | null {
  const { t } = useTranslation();
  const openPath = useLinkTo();
  const ad = useAd();

  if (!ad) return null;
  return (
    <SpringPressable
      aria-label={`${t('premium.ad.label')}: ${ad.title}, ${ad.message}`}
      onPress={() => openPath(ad.path)}
    >
      <Card style={styles.card}>
        <IconTile icon="diamond" accent="pools" size={40} />
        <View style={styles.text}>
          <AppText variant="rowTitle">{ad.title}</AppText>
          <AppText variant="footnote" color="textSecondary">
            {ad.message}
          </AppText>
        </View>
        <AppText variant="caption" color="textMuted">
          {t('premium.ad.label')}
        </AppText>
      </Card>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.md },
  text: { flex: 1 },
});
