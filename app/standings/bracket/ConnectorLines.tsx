import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import {
  type BracketConnector,
  type BracketNode,
  NODE_HEIGHT,
} from '../../../domain/bracket/bracketLayout';
import { useTheme } from '../../../hooks/useTheme';

const STROKE_WIDTH = 2;
const ARM_LENGTH = 10;

/** An elbow from `source` to the junction with its sibling, then a curve to `target`. */
function buildPathData(source: BracketNode, junctionY: number, target: BracketNode): string {
  const startX = source.x + source.width;
  const junctionX = startX + ARM_LENGTH;
  const controlX = (junctionX + target.x) / 2;
  const endY = target.y + NODE_HEIGHT / 2;
  const elbow = `M ${startX} ${source.y + NODE_HEIGHT / 2} H ${junctionX} V ${junctionY}`;
  return `${elbow} C ${controlX} ${junctionY} ${controlX} ${endY} ${target.x} ${endY}`;
}

interface ConnectorLinesProps extends BracketConnector {
  followedTeamIds: string[];
}

/**
 * Android draws each `Svg` into one bitmap, and one of the whole tree would exceed its size limit.
 * Each connector therefore has an `Svg` that covers only its own lines.
 */
export function ConnectorLines({
  sources,
  target,
  followedTeamIds,
}: ConnectorLinesProps): ReactElement {
  const { colors } = useTheme();
  const sourceYs = sources.map((source) => source.y);
  const junctionY = (Math.min(...sourceYs) + Math.max(...sourceYs) + NODE_HEIGHT) / 2;
  const left = Math.min(...sources.map((source) => source.x + source.width));
  const top = Math.min(...sourceYs, target.y);
  const width = target.x - left;
  const height = Math.max(...sourceYs, target.y) + NODE_HEIGHT - top;
  const followedSources = sources.filter(({ match }) =>
    followedTeamIds.some((teamId) => teamId === match.winnerTeamId),
  );

  const renderPath = (source: BracketNode, color: string): ReactElement => (
    <Path key={source.match.id} d={buildPathData(source, junctionY, target)} stroke={color} />
  );

  return (
    <Svg
      aria-hidden
      width={width}
      height={height}
      viewBox={`${left} ${top} ${width} ${height}`}
      fill="none"
      strokeWidth={STROKE_WIDTH}
      strokeLinejoin="round"
      style={{ position: 'absolute', left, top }}
    >
      {sources.map((source) => renderPath(source, colors.outline))}
      {followedSources.map((source) => renderPath(source, colors.standings))}
    </Svg>
  );
}
