import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../hooks/useStore';
import { selectGroups } from '../../store/standings';
import { selectLiveMatches } from '../../store/tournament';
import { GroupTableList } from './GroupTableList';
import { OptionChips } from './OptionChips';
import { ThirdPlacedTable } from './ThirdPlacedTable';

const THIRD_PLACED_OPTION = 'thirdPlaced';

interface GroupsViewProps {
  /** The default is a group with a match in play, or else the first group. */
  initialGroup: string | undefined;
}

export function GroupsView({ initialGroup }: GroupsViewProps): ReactElement {
  const { t } = useTranslation();
  const groups = useAppSelector(selectGroups);
  const liveGroup = useAppSelector((state) => selectLiveMatches(state)[0]?.group);
  const preferredGroup = groups.find((group) => group === (initialGroup ?? liveGroup));
  const [selectedOption, setSelectedOption] = useState(preferredGroup ?? groups[0] ?? '');
  const [scrollRequest, setScrollRequest] = useState({ group: selectedOption });

  const options = [
    { value: THIRD_PLACED_OPTION, label: t('standings.table.bestThirds') },
    ...groups.map((group) => ({
      value: group,
      label: group,
      accessibilityLabel: t('common.group', { group }),
    })),
  ];

  function selectOption(option: string): void {
    setSelectedOption(option);
    if (option !== THIRD_PLACED_OPTION) setScrollRequest({ group: option });
  }

  return (
    <>
      <OptionChips options={options} selectedValue={selectedOption} onSelect={selectOption} />
      {selectedOption === THIRD_PLACED_OPTION ? (
        <ThirdPlacedTable />
      ) : (
        <GroupTableList scrollRequest={scrollRequest} onCurrentGroupChange={setSelectedOption} />
      )}
    </>
  );
}
