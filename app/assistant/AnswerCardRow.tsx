import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Flag } from '../../components/Flag';
import { ListRow } from '../../components/ListRow';
import { MatchRow } from '../../components/MatchRow';
import { RADIUS, SPACING } from '../../constants/theme';
import type { AnswerCard } from '../../domain/assistant/chatMessage';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppSelector } from '../../hooks/useStore';
import { useTeamName } from '../../hooks/useTeamName';
import { useTheme } from '../../hooks/useTheme';
import { selectMatch, selectPlayer, selectStandingRows } from '../../store/tournament';

const FLAG_WIDTH = 32;

function RowBackground({ children }: PropsWithChildren): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.background, { backgroundColor: colors.surfaceVariant }]}>{children}</View>
  );
}

function MatchCard({ id }: { id: string }): ReactElement | null {
  const match = useAppSelector((state) => selectMatch(state, id));
  if (!match) return null;
  return (
    <RowBackground>
      <MatchRow match={match} hasDate />
    </RowBackground>
  );
}

function TeamCard({ id }: { id: string }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatOrdinal } = useFormatters();
  const name = useTeamName(id);
  const row = useAppSelector((state) =>
    selectStandingRows(state).find(({ teamId }) => teamId === id),
  );
  if (!row) return null;

  const { group, rank, played } = row;
  const subtitle =
    played > 0
      ? t('assistant.cards.teamRank', { rank: formatOrdinal(rank), group })
      : t('common.group', { group });
  return (
    <RowBackground>
      <ListRow
        title={name}
        subtitle={subtitle}
        leading={<Flag teamId={id} width={FLAG_WIDTH} />}
        onPress={() => navigation.navigate('Team', { teamId: id })}
      />
    </RowBackground>
  );
}

function PlayerCard({ id }: { id: string }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const player = useAppSelector((state) => selectPlayer(state, id));
  if (!player) return null;

  const position = t(`common.positions.${player.position}`);
  const goals = t('assistant.cards.goals', { count: player.goals });
  return (
    <RowBackground>
      <ListRow
        title={player.name}
        subtitle={player.goals > 0 ? `${position} · ${goals}` : position}
        leading={<Flag teamId={player.teamId} width={FLAG_WIDTH} />}
        onPress={() => navigation.navigate('Player', { playerId: id })}
      />
    </RowBackground>
  );
}

const CARD_COMPONENTS = { MATCH: MatchCard, TEAM: TeamCard, PLAYER: PlayerCard };

/** A match, team or player from the device's tournament data. Opens its screen. */
export function AnswerCardRow({ card }: { card: AnswerCard }): ReactElement {
  const CardComponent = CARD_COMPONENTS[card.type];
  return <CardComponent id={card.id} />;
}

const styles = StyleSheet.create({
  background: { paddingHorizontal: SPACING.sm, borderRadius: RADIUS.row },
});
