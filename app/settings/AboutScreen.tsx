import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Header } from '../../components/Header';
import { Icon, type IconName } from '../../components/Icon';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Logo, Wordmark } from '../../components/Logo';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionHeader } from '../../components/SectionHeader';
import { SPACING } from '../../constants/theme';
import { LEGAL_PAGES, type LegalPage } from '../../domain/accounts/legalPages';
import { useLegalPages } from '../../hooks/useLegalPages';
import { useToast } from '../../hooks/useToast';
import { DATA_CREDITS } from './dataCredits';

const LEGAL_PAGE_ICONS: Record<LegalPage, IconName> = {
  privacy: 'shield-checkmark-outline',
  terms: 'document-text-outline',
  'delete-data': 'trash-outline',
};

const EXTERNAL_LINK_ICON = <Icon name="open-outline" size={18} color="textMuted" />;

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  const { showError } = useToast();
  const openLegalPage = useLegalPages();

  return (
    <Screen header={<Header title={t('settings.about.title')} />}>
      <ScrollContent>
        <Card style={styles.identity}>
          <Logo size={72} />
          <View style={styles.name}>
            <Wordmark variant="screenTitle" />
            <AppText variant="label" color="textMuted" selectable>
              {t('settings.about.version', { version: Constants.expoConfig?.version })}
            </AppText>
          </View>
          <AppText color="textSecondary" align="center">
            {t('settings.about.unofficialNotice')}
          </AppText>
        </Card>
        <SectionHeader title={t('settings.about.legal')} />
        <ListCard>
          {LEGAL_PAGES.map((page) => (
            <ListRow
              key={page}
              title={t(`settings.legalPages.${page}`)}
              leading={<Icon name={LEGAL_PAGE_ICONS[page]} color="textSecondary" />}
              trailing={EXTERNAL_LINK_ICON}
              hasChevron={false}
              onPress={() => openLegalPage(page)}
            />
          ))}
        </ListCard>
        <SectionHeader title={t('settings.about.credits')} />
        <ListCard>
          {DATA_CREDITS.map(({ subject, author, licence, url }) => (
            <ListRow
              key={subject}
              title={`${author} · ${licence}`}
              subtitle={t(`settings.credits.${subject}`)}
              trailing={EXTERNAL_LINK_ICON}
              hasChevron={false}
              onPress={() => Linking.openURL(url).catch(showError)}
            />
          ))}
        </ListCard>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', paddingVertical: SPACING.xl },
  name: { alignItems: 'center' },
});
