import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SpringPressable } from '../../../components/SpringPressable';
import { ACCENT_FILLS, RADIUS, SPACING } from '../../../constants/theme';
import {
  type BracketNode,
  HEADING_HEIGHT,
  NODE_HEIGHT,
} from '../../../domain/bracket/bracketLayout';
import { getMatchNumber } from '../../../domain/bracket/slot';
import { isMatchInPlay, type Match, SIDES } from '../../../domain/tournament/match';
import { useFormatters } from '../../../hooks/useFormatters';
import { useMatchDescription } from '../../../hooks/useMatchDescription';
import { useTheme } from '../../../hooks/useTheme';
import type { Formatters } from '../../../lib/i18n/formatters';
import { formatShortStatus } from '../../../lib/i18n/matchLabels';
import { BracketSide } from './BracketSide';
import { BracketText } from './BracketText';

/** `29 Jun · 20:30` before the match, its status during play, and `29 Jun · AET` afterwards. */
function formatCaption(match: Match, formatters: Formatters, t: TFunction): string | null {
  const date = formatters.formatShortDate(match.kickoffUtc);
  if (match.status === 'SCHEDULED') return `${date} · ${formatters.formatTime(match.kickoffUtc)}`;
  if (match.status !== 'FINISHED') return formatShortStatus(match, t);
  if (match.shootoutScore) return `${date} · ${t('standings.bracket.shootout')}`;
  return match.hasExtraTime ? `${date} · ${t('common.status.extraTimeShort')}` : date;
}

interface BracketMatchNodeProps extends BracketNode {
  hasFollowedTeam: boolean;
}

export const BracketMatchNode = memo(function BracketMatchNode({
  match,
  x,
  y,
  width,
  isCompact,
  hasHeading,
  hasFollowedTeam,
}: BracketMatchNodeProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const formatters = useFormatters();
  const description = useMatchDescription(match);
  const matchNumber = getMatchNumber(match.id);
  const isFinal = match.stage === 'FINAL';
  const regularBorderColor = hasFollowedTeam ? colors.standings : colors.surface;
  const borderColor = isFinal ? ACCENT_FILLS.pools : regularBorderColor;

  return (
    <View style={[styles.node, { left: x, top: y, width }]}>
      {hasHeading && (
        <BracketText variant="label" color={isFinal ? 'pools' : 'textMuted'} style={styles.heading}>
          {t(`common.stages.${match.stage}`)}
        </BracketText>
      )}
      <SpringPressable
        aria-label={`${t('standings.bracket.matchNumber', { number: matchNumber })}, ${description}`}
        onPress={() => navigation.navigate('MatchDetail', { matchId: match.id })}
        style={[styles.card, { backgroundColor: colors.surface, borderColor }]}
      >
        <View style={styles.captionRow}>
          <BracketText variant="caption" color={isMatchInPlay(match) ? 'live' : 'textMuted'}>
            {formatCaption(match, formatters, t)}
          </BracketText>
          {!isCompact && (
            <BracketText variant="caption" color="textMuted">
              {`#${matchNumber}`}
            </BracketText>
          )}
        </View>
        {SIDES.map((side) => (
          <BracketSide key={side} match={match} side={side} isCompact={isCompact} />
        ))}
      </SpringPressable>
    </View>
  );
});

const styles = StyleSheet.create({
  node: { position: 'absolute', height: NODE_HEIGHT },
  heading: { position: 'absolute', top: -HEADING_HEIGHT, left: SPACING.xxs, right: -SPACING.lg },
  card: { flex: 1, padding: 6, borderWidth: 2, borderRadius: RADIUS.row },
  captionRow: { flexDirection: 'row', justifyContent: 'space-between', marginBottom: SPACING.xxs },
});
