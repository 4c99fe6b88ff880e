import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  type ColorName,
  MIN_TOUCH_SIZE,
  RADIUS,
  SPACING,
  type TextVariant,
} from '../constants/theme';
import { getGoalDifference } from '../domain/standings/groupTable';
import type { QualificationZone } from '../domain/standings/qualificationZone';
import { THIRD_PLACED_QUALIFIER_COUNT } from '../domain/standings/thirdPlacedTeams';
import type { StandingRow } from '../domain/tournament/standingRow';
import { useFormatters } from '../hooks/useFormatters';
import { useIsNarrowLayout } from '../hooks/useIsNarrowLayout';
import { usePushScreen } from '../hooks/usePushScreen';
import { useAppSelector } from '../hooks/useStore';
import { useTeamName } from '../hooks/useTeamName';
import { useTheme } from '../hooks/useTheme';
import { selectTeam } from '../store/tournament';
import { AppText } from './AppText';
import { Flag } from './Flag';
import { SpringPressable } from './SpringPressable';

export const ZONE_COLORS: Record<QualificationZone, ColorName> = {
  QUALIFYING: 'standingsGraphic',
  CONDITIONAL: 'poolsGraphic',
};

const COLUMNS = [
  { name: 'played', width: 18 },
  { name: 'won', width: 18 },
  { name: 'drawn', width: 18 },
  { name: 'lost', width: 18 },
  { name: 'gf', width: 22 },
  { name: 'ga', width: 22 },
  { name: 'goalDifference', width: 26 },
  { name: 'points', width: 25 },
] as const;
type ColumnName = (typeof COLUMNS)[number]['name'];

function formatCellValue(row: StandingRow, columnName: ColumnName): string {
  if (columnName !== 'goalDifference') return String(row[columnName]);
  const difference = getGoalDifference(row);
  if (difference === 0) return '0';
  return difference > 0 ? `+${difference}` : `−${-difference}`;
}

interface CellProps {
  text: string;
  width: number;
  variant: TextVariant;
  color: ColorName;
}

function Cell({ text, width, variant, color }: CellProps): ReactElement {
  return (
    <AppText
      variant={variant}
      color={color}
      align="center"
      numberOfLines={1}
      adjustsFontSizeToFit
      style={{ width }}
    >
      {text}
    </AppText>
  );
}

/** Hidden from screen readers, because each row's label names its columns. */
export function StandingsColumnHeaders(): ReactElement {
  const { t } = useTranslation();
  return (
    <View aria-hidden style={styles.columnHeaders}>
      {COLUMNS.map(({ name, width }) => (
        <Cell
          key={name}
          text={t(`standings.shortColumns.${name}`)}
          width={width}
          variant="caption"
          color="textMuted"
        />
      ))}
    </View>
  );
}

// The row's fields are separate props, so that a recomputed table renders only the changed rows.
interface StandingsTableRowProps extends StandingRow {
  zone: QualificationZone | undefined;
  isHighlighted: boolean;
  isInPlay: boolean;
}

export const StandingsTableRow = memo(function StandingsTableRow({
  zone,
  isHighlighted,
  isInPlay,
  ...row
}: StandingsTableRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatOrdinal } = useFormatters();
  const pushScreen = usePushScreen();
  const isNarrow = useIsNarrowLayout();
  const teamName = useTeamName(row.teamId);
  const teamCode = useAppSelector((state) => selectTeam(state, row.teamId)?.code);
  const pointsColor = isInPlay ? 'live' : 'textPrimary';

  const labelParts = [
    teamName,
    formatOrdinal(row.rank),
    ...COLUMNS.map(({ name }) => `${t(`standings.columns.${name}`)} ${formatCellValue(row, name)}`),
  ];
  if (zone) {
    labelParts.push(t(`standings.zones.${zone}`, { qualifierCount: THIRD_PLACED_QUALIFIER_COUNT }));
  }

  return (
    <SpringPressable
      aria-label={labelParts.join(', ')}
      onPress={() => pushScreen('Team', { teamId: row.teamId })}
      style={[styles.row, isHighlighted && { backgroundColor: colors.surfaceVariant }]}
    >
      <View style={[styles.marker, zone && { backgroundColor: colors[ZONE_COLORS[zone]] }]} />
      <Cell text={String(row.rank)} width={24} variant="label" color="textMuted" />
      <Flag teamId={row.teamId} width={22} />
      <AppText
        variant={isNarrow ? 'label' : 'rowLabel'}
        numberOfLines={isNarrow ? 1 : 2}
        adjustsFontSizeToFit
        style={styles.teamName}
      >
        {isNarrow ? teamCode : teamName}
      </AppText>
      {COLUMNS.map(({ name, width }) => (
        <Cell
          key={name}
          text={formatCellValue(row, name)}
          width={width}
          variant={name === 'points' ? 'rowTitle' : 'label'}
          color={name === 'points' ? pointsColor : 'textSecondary'}
        />
      ))}
    </SpringPressable>
  );
});

const styles = StyleSheet.create({
  columnHeaders: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    paddingHorizontal: SPACING.xs,
  },
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.row,
  },
  marker: { width: 3, height: 24, borderRadius: RADIUS.pill },
  teamName: { flex: 1, marginLeft: 6 },
});
