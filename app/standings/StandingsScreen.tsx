import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConnectionBanner } from '../../components/ConnectionBanner';
import { TabHeader } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { SearchButton } from '../../components/SearchButton';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { TabScreenProps } from '../navigation/routes';
import { BracketView } from './bracket/BracketView';
import { GroupsView } from './GroupsView';
import { PlayersView } from './PlayersView';

const VIEWS = ['groups', 'bracket', 'players'] as const;

export function StandingsScreen({ navigation, route }: TabScreenProps<'Standings'>): ReactElement {
  const { t } = useTranslation();
  const [isBracketList, setIsBracketList] = useState(false);
  // A deep link can carry any value.
  const view = VIEWS.find((value) => value === route.params?.view) ?? 'groups';
  const group = route.params?.group;

  const actions = (
    <>
      {view === 'bracket' && (
        <IconButton
          icon={isBracketList ? 'git-network-outline' : 'list'}
          label={t(isBracketList ? 'standings.bracket.showTree' : 'standings.bracket.showList')}
          onPress={() => setIsBracketList(!isBracketList)}
        />
      )}
      <SearchButton />
    </>
  );

  return (
    <Screen
      header={
        <>
          <TabHeader title={t('common.tabs.Standings')} action={actions} />
          <ConnectionBanner />
          <SegmentedControl
            options={VIEWS.map((value) => ({ value, label: t(`standings.views.${value}`) }))}
            selectedValue={view}
            onSelect={(value) => navigation.setParams({ view: value })}
          />
        </>
      }
    >
      {view === 'groups' && <GroupsView key={group} initialGroup={group} />}
      {view === 'bracket' && <BracketView isList={isBracketList} />}
      {view === 'players' && <PlayersView />}
    </Screen>
  );
}
