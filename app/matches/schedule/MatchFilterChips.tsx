import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { OptionSheet } from '../../../components/OptionSheet';
import { EMPTY_MATCH_FILTER, type MatchFilter } from '../../../domain/schedule/matchFilter';
import { STAGES } from '../../../domain/tournament/match';
import { useAppSelector } from '../../../hooks/useStore';
import { selectGroups } from '../../../store/standings';

interface MatchFilterChipsProps {
  filter: MatchFilter;
  onChange(filter: MatchFilter): void;
}

export function MatchFilterChips({ filter, onChange }: MatchFilterChipsProps): ReactElement {
  const { t } = useTranslation();
  const groups = useAppSelector(selectGroups);
  const [openSheet, setOpenSheet] = useState<'stage' | 'group' | null>(null);
  const { stage, group, isFollowedOnly } = filter;

  return (
    <>
      <ChipRow>
        <Chip
          label={t('matches.filter.all')}
          isSelected={stage === null && group === null && !isFollowedOnly}
          onPress={() => onChange(EMPTY_MATCH_FILTER)}
        />
        <Chip
          label={t('matches.filter.following')}
          icon="star"
          isSelected={isFollowedOnly}
          onPress={() => onChange({ ...filter, isFollowedOnly: !isFollowedOnly })}
        />
        <Chip
          label={stage ? t(`common.shortStages.${stage}`) : t('matches.filter.stage')}
          trailingIcon="chevron-down"
          isSelected={stage !== null}
          onPress={() => setOpenSheet('stage')}
        />
        <Chip
          label={group ? t('common.group', { group }) : t('matches.filter.group')}
          trailingIcon="chevron-down"
          isSelected={group !== null}
          onPress={() => setOpenSheet('group')}
        />
      </ChipRow>
      {openSheet === 'stage' && (
        <OptionSheet
          title={t('matches.filter.stage')}
          options={[
            { value: null, label: t('matches.filter.allStages') },
            ...STAGES.map((value) => ({ value, label: t(`common.stages.${value}`) })),
          ]}
          selectedValue={stage}
          onSelect={(value) => onChange({ ...filter, stage: value })}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'group' && (
        <OptionSheet
          title={t('matches.filter.group')}
          options={[
            { value: null, label: t('matches.filter.allGroups') },
            ...groups.map((value) => ({ value, label: t('common.group', { group: value }) })),
          ]}
          selectedValue={group}
          onSelect={(value) => onChange({ ...filter, group: value })}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
