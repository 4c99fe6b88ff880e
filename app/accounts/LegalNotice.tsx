import type { ReactElement } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import type { LegalPage } from '../../domain/accounts/legalPages';
import { useLegalPages } from '../../hooks/useLegalPages';

export function LegalNotice(): ReactElement {
  const { t } = useTranslation();
  const openLegalPage = useLegalPages();

  function renderLink(page: LegalPage): ReactElement {
    return (
      <AppText
        role="link"
        variant="footnote"
        color="textSecondary"
        onPress={() => openLegalPage(page)}
        style={styles.link}
      />
    );
  }

  return (
    <AppText variant="footnote" color="textMuted" align="center" style={styles.notice}>
      <Trans
        t={t}
        i18nKey="accounts.options.legalNotice"
        components={{ terms: renderLink('terms'), privacy: renderLink('privacy') }}
      />
    </AppText>
  );
}

const styles = StyleSheet.create({
  notice: { maxWidth: 280, alignSelf: 'center' },
  link: { textDecorationLine: 'underline' },
});
