import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Flag } from '../../../components/Flag';
import {
  getRunningScore,
  getTeamId,
  isMatchInPlay,
  type Match,
  type Side,
} from '../../../domain/tournament/match';
import { useAppSelector } from '../../../hooks/useStore';
import { useTeamName } from '../../../hooks/useTeamName';
import { formatSlotLabel } from '../../../lib/i18n/matchLabels';
import { selectTeam } from '../../../store/tournament';
import { BracketText } from './BracketText';

const FLAG_WIDTH = 20;

function UndecidedSide({ slot }: { slot: string | null }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.side}>
      <Flag teamId={null} width={FLAG_WIDTH} />
      <View style={[styles.teamName, styles.undecidedTeam]}>
        <BracketText variant="label" color="textSecondary" style={styles.tightLine}>
          {t('common.toBeDecided')}
        </BracketText>
        {slot !== null && (
          <BracketText
            variant="caption"
            color="textMuted"
            adjustsFontSizeToFit
            style={styles.origin}
          >
            {formatSlotLabel(slot, t)}
          </BracketText>
        )}
      </View>
    </View>
  );
}

interface BracketSideProps {
  match: Match;
  side: Side;
  isCompact: boolean;
}

export function BracketSide({ match, side, isCompact }: BracketSideProps): ReactElement {
  const teamId = getTeamId(match, side);
  const teamName = useTeamName(teamId);
  const teamCode = useAppSelector((state) => selectTeam(state, teamId)?.code);
  if (teamId === null) {
    return <UndecidedSide slot={side === 'home' ? match.homeSlot : match.awaySlot} />;
  }

  const score = getRunningScore(match);
  const hasLost = match.winnerTeamId !== null && match.winnerTeamId !== teamId;
  const color = hasLost ? 'textMuted' : 'textPrimary';
  const resultStyle = hasLost && styles.loser;
  return (
    <View style={styles.side}>
      <Flag teamId={teamId} width={FLAG_WIDTH} />
      <BracketText
        variant="label"
        color={color}
        numberOfLines={isCompact ? 1 : 2}
        style={[styles.tightLine, styles.teamName, resultStyle]}
      >
        {isCompact ? teamCode : teamName}
      </BracketText>
      {score && (
        <BracketText
          variant="rowTitle"
          color={isMatchInPlay(match) ? 'live' : color}
          style={resultStyle}
        >
          {score[side]}
        </BracketText>
      )}
      {match.shootoutScore && (
        <BracketText variant="caption" color={color} style={resultStyle}>
          {`(${match.shootoutScore[side]})`}
        </BracketText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  side: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 1 },
  tightLine: { lineHeight: 15 },
  origin: { lineHeight: 14, fontWeight: '400' },
  loser: { fontWeight: '400' },
  teamName: { flex: 1, marginLeft: 5 },
  // The longest origins need the card's padding too.
  undecidedTeam: { marginRight: -6 },
});
