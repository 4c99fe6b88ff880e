import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PlayerLeaders } from '../../components/PlayerLeaders';
import { ScrollContent } from '../../components/ScrollContent';
import { LEADER_STATISTICS, type LeaderStatistic } from '../../domain/standings/playerLeaders';
import { OptionChips } from './OptionChips';

const LEADER_ROW_COUNT = 30;

export function PlayersView(): ReactElement {
  const { t } = useTranslation();
  const [statistic, setStatistic] = useState<LeaderStatistic>('goals');
  const options = LEADER_STATISTICS.map((value) => ({
    value,
    label: t(`standings.statistics.${value}`),
  }));
  return (
    <>
      <OptionChips<LeaderStatistic>
        options={options}
        selectedValue={statistic}
        onSelect={setStatistic}
      />
      <ScrollContent key={statistic}>
        <PlayerLeaders statistic={statistic} rowCount={LEADER_ROW_COUNT} />
      </ScrollContent>
    </>
  );
}
