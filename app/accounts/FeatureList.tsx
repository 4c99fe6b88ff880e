import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Illustration } from '../../components/Illustration';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import type { IllustrationName } from '../../constants/illustrations';

const FEATURE_ILLUSTRATIONS = {
  live: 'ball',
  pools: 'trophy',
  assistant: 'sparkles',
  follows: 'ball',
  ranking: 'chart',
} satisfies Record<string, IllustrationName>;

interface FeatureListProps {
  features: (keyof typeof FEATURE_ILLUSTRATIONS)[];
}

export function FeatureList({ features }: FeatureListProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ListCard>
      {features.map((feature) => (
        <ListRow
          key={feature}
          title={t(`accounts.features.${feature}.title`)}
          subtitle={t(`accounts.features.${feature}.subtitle`)}
          leading={<Illustration name={FEATURE_ILLUSTRATIONS[feature]} size={44} />}
        />
      ))}
    </ListCard>
  );
}
