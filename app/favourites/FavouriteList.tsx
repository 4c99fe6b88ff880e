import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { CONTENT_STYLE } from '../../components/ScrollContent';
import { SectionHeader } from '../../components/SectionHeader';
import { SPACING } from '../../constants/theme';
import { useAppSelector } from '../../hooks/useStore';
import { selectFollows } from '../../store/follows';
import { selectLanguage } from '../../store/settings';
import { selectPlayersById, selectTeamsById } from '../../store/tournament';
import { type Favourite, FavouriteCard } from './FavouriteCard';

/** The follows in name order, without any whose target is no longer in the tournament. */
function useFavourites(): Favourite[] {
  const follows = useAppSelector(selectFollows);
  const teamsById = useAppSelector(selectTeamsById);
  const playersById = useAppSelector(selectPlayersById);
  const language = useAppSelector(selectLanguage);
  return follows
    .flatMap((follow) => {
      const name =
        follow.targetType === 'TEAM'
          ? teamsById[follow.targetId]?.names[language]
          : playersById[follow.targetId]?.name;
      return name === undefined ? [] : [{ follow, name }];
    })
    .sort((first, second) => first.name.localeCompare(second.name, language));
}

function Separator(): ReactElement {
  return <View style={styles.separator} />;
}

export function FavouriteList(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const favourites = useFavourites();
  const teams = favourites.filter(({ follow }) => follow.targetType === 'TEAM');
  const players = favourites.filter(({ follow }) => follow.targetType === 'PLAYER');
  const sections = [
    { key: 'teams', title: t('favourites.teams'), data: teams },
    { key: 'players', title: t('favourites.players'), data: players },
  ];

  return (
    <SectionList
      sections={sections.filter(({ data }) => data.length > 0)}
      keyExtractor={({ follow }) => follow.targetId}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={[CONTENT_STYLE, styles.content]}
      ItemSeparatorComponent={Separator}
      SectionSeparatorComponent={Separator}
      renderSectionHeader={({ section }) => <SectionHeader title={section.title} />}
      renderItem={({ item }) => <FavouriteCard {...item} />}
      ListEmptyComponent={
        <EmptyState
          illustration="star"
          title={t('favourites.emptyTitle')}
          message={t('favourites.emptyMessage')}
          action={{ label: t('favourites.find'), onPress: () => navigation.navigate('Search') }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  // A gap would also follow the empty footer cell of each section.
  content: { gap: 0 },
  separator: { height: SPACING.md },
});
