import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '../../../components/IconTile';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';

/** Explains what happens to existing predictions on entering a pool. */
export function PredictOnceCard(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('predictions.prompt.title')} />
      <ListCard>
        <ListRow
          leading={<IconTile icon="create" accent="predictions" />}
          title={t('pools.predictOnce.title')}
          subtitle={t('pools.predictOnce.description')}
        />
      </ListCard>
    </>
  );
}
