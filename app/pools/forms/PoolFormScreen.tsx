import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Header } from '../../../components/Header';
import { IconTile } from '../../../components/IconTile';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';
import { SectionHeader } from '../../../components/SectionHeader';
import { PoolOfflineBanner } from '../states/PoolConnectionBanner';

interface PoolFormScreenProps {
  title: string;
  submitLabel: string;
  isBusy: boolean;
  isConnected: boolean;
  onSubmit(): void;
  children: ReactNode;
}

/** The layout of Create Pool and Join Pool. It says what happens to existing predictions. */
export function PoolFormScreen({
  title,
  submitLabel,
  isBusy,
  isConnected,
  onSubmit,
  children,
}: PoolFormScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      header={<Header title={title} />}
      footer={
        <Button
          label={submitLabel}
          accent="pools"
          isBusy={isBusy}
          isDisabled={!isConnected}
          onPress={onSubmit}
        />
      }
    >
      <ScrollContent>
        {!isConnected && <PoolOfflineBanner />}
        {children}
        <SectionHeader title={t('predictions.prompt.title')} />
        <ListCard>
          <ListRow
            leading={<IconTile icon="create" accent="predictions" />}
            title={t('pools.predictOnce.title')}
            subtitle={t('pools.predictOnce.description')}
          />
        </ListCard>
      </ScrollContent>
    </Screen>
  );
}
