import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Flag } from '../../components/Flag';
import { Icon } from '../../components/Icon';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { MatchRow } from '../../components/MatchRow';
import { Toggle } from '../../components/Toggle';
import { SPACING } from '../../constants/theme';
import { getTournamentFinish } from '../../domain/bracket/tournamentFinish';
import type { Follow } from '../../domain/follows/follow';
import { findNextMatch } from '../../domain/tournament/match';
import type { Player } from '../../domain/tournament/player';
import { useAppSelector } from '../../hooks/useStore';
import { useTeamName } from '../../hooks/useTeamName';
import { setFollowNotify } from '../../store/followEditing';
import { selectMatches, selectPlayer } from '../../store/tournament';
import { FinishIcon } from '../teams/FinishIcon';
import { ShirtTile } from '../teams/ShirtTile';
import { useGroupPositionLabel } from '../teams/useGroupPositionLabel';
import { useFollowWrite } from './useFollowWrite';

const IMAGE_SIZE = 40;

function TeamLink({ teamId }: { teamId: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <ListRow
      title={useTeamName(teamId)}
      subtitle={useGroupPositionLabel(teamId)}
      leading={<Flag teamId={teamId} width={IMAGE_SIZE} />}
      hasChevron={false}
      onPress={() => navigation.navigate('Team', { teamId })}
    />
  );
}

function PlayerLink({ player }: { player: Player }): ReactElement {
  const navigation = useNavigation();
  return (
    <ListRow
      title={player.name}
      subtitle={useTeamName(player.teamId)}
      leading={<ShirtTile player={player} size={IMAGE_SIZE} />}
      hasChevron={false}
      onPress={() => navigation.navigate('Player', { playerId: player.id })}
    />
  );
}

function NextMatchRow({ teamId }: { teamId: string }): ReactElement {
  const { t } = useTranslation();
  const matches = useAppSelector(selectMatches);
  const nextMatch = findNextMatch(matches, teamId);
  if (nextMatch) return <MatchRow match={nextMatch} hasDate />;

  const finish = getTournamentFinish(matches, teamId);
  return (
    <View style={styles.finish}>
      <FinishIcon finish={finish} size={28} />
      <AppText variant="label" color="textSecondary" style={styles.fill}>
        {finish ? t(`teams.finishes.${finish}`) : t('teams.nextMatchUnknown')}
      </AppText>
    </View>
  );
}

export interface Favourite {
  follow: Follow;
  name: string;
}

export function FavouriteCard({ follow, name }: Favourite): ReactElement {
  const { t } = useTranslation();
  const runWrite = useFollowWrite();
  const player = useAppSelector((state) => selectPlayer(state, follow.targetId));
  return (
    <ListCard>
      <View style={styles.header}>
        <View style={styles.fill}>
          {player ? <PlayerLink player={player} /> : <TeamLink teamId={follow.teamId} />}
        </View>
        <Icon
          name={follow.notify ? 'notifications' : 'notifications-off-outline'}
          size={18}
          color="textMuted"
        />
        <Toggle
          label={t('favourites.notificationsFor', { name })}
          isOn={follow.notify}
          onChange={(isOn) => runWrite(setFollowNotify(follow, isOn))}
        />
      </View>
      <NextMatchRow teamId={follow.teamId} />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingRight: SPACING.xs },
  fill: { flex: 1 },
  // Centres the icon under the image, and aligns the text with the name.
  finish: { flexDirection: 'row', alignItems: 'center', gap: 18, padding: 10 },
});
