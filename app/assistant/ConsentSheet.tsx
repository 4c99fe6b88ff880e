import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { useLegalPages } from '../../hooks/useLegalPages';

const DISCLOSURES = [
  { key: 'shared', icon: 'sparkles' },
  { key: 'private', icon: 'lock-closed' },
  { key: 'mistakes', icon: 'flag' },
] as const;

interface ConsentSheetProps {
  onAgree(): void;
  onClose(): void;
}

export function ConsentSheet({ onAgree, onClose }: ConsentSheetProps): ReactElement {
  const { t } = useTranslation();
  const openLegalPage = useLegalPages();
  return (
    <Sheet title={t('assistant.consent.title')} onClose={onClose}>
      <View>
        {DISCLOSURES.map(({ key, icon }) => (
          <ListRow
            key={key}
            title={t(`assistant.consent.${key}Title`)}
            subtitle={t(`assistant.consent.${key}Message`)}
            leading={<IconTile icon={icon} accent="assistant" size={40} />}
          />
        ))}
      </View>
      <Button label={t('assistant.consent.agree')} accent="assistant" onPress={onAgree} />
      <Button
        label={t('assistant.consent.privacy')}
        variant="link"
        accent="assistant"
        onPress={() => openLegalPage('privacy')}
      />
    </Sheet>
  );
}
