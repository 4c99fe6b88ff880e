import type { Match, Stage } from '../tournament/match';
import { buildBracketRounds, isRoundComplete } from './bracketRounds';
import type { Point, Rectangle, Size } from './viewport';

export const NODE_HEIGHT = 104;
export const HEADING_HEIGHT = 24;

const ROW_PITCH = NODE_HEIGHT + 12;
// Three compact columns or two regular ones fill a screen 390 wide.
const COMPACT_NODE_WIDTH = 106;
const REGULAR_NODE_WIDTH = 169;
const TREE_GUTTER_WIDTH = 20;
const CONVERGING_GUTTER_WIDTH = 64;
const PADDING = 16;
/** Lets the last row be panned clear of the zoom buttons. */
const BOTTOM_PADDING = 64;

export interface BracketNode extends Point {
  match: Match;
  width: number;
  /** A finished round needs no room for kickoff times or slot origins. */
  isCompact: boolean;
  hasHeading: boolean;
}

/** The lines from the right edges of `sources` to the left edge of `target`. */
export interface BracketConnector {
  sources: BracketNode[];
  target: BracketNode;
}

export interface BracketLayout {
  size: Size;
  nodes: BracketNode[];
  connectors: BracketConnector[];
  /** The area of the selected round and of all later rounds. */
  focusArea: Rectangle;
}

/**
 * The selected round has the smallest row pitch and each later round doubles it, so a late round
 * fits on one screen. Earlier rounds keep that pitch, and their connectors converge.
 */
function positionColumns(matches: readonly Match[], selectedStage: Stage): BracketNode[][] {
  const rounds = buildBracketRounds(matches);
  const selectedIndex = rounds.findIndex((round) => round.stage === selectedStage);
  const maxRowCount = rounds[0]?.matches.length ?? 0;
  const middleRowY = HEADING_HEIGHT + ((maxRowCount - 1) / 2) * ROW_PITCH;

  let x = PADDING;
  return rounds.map((round, roundIndex) => {
    const isCompact = isRoundComplete(round);
    const width = isCompact ? COMPACT_NODE_WIDTH : REGULAR_NODE_WIDTH;
    const rowPitch = ROW_PITCH * 2 ** Math.max(0, roundIndex - selectedIndex);
    const middleRowIndex = (round.matches.length - 1) / 2;
    const nodes = round.matches.map((match, rowIndex) => {
      const y = middleRowY + (rowIndex - middleRowIndex) * rowPitch;
      return { match, x, y, width, isCompact, hasHeading: rowIndex === 0 };
    });
    x += width + (roundIndex < selectedIndex ? CONVERGING_GUTTER_WIDTH : TREE_GUTTER_WIDTH);
    return nodes;
  });
}

function listConnectors(columns: BracketNode[][]): BracketConnector[] {
  return columns.flatMap((sourceColumn, columnIndex) =>
    (columns[columnIndex + 1] ?? []).map((target, rowIndex) => ({
      sources: sourceColumn.slice(2 * rowIndex, 2 * rowIndex + 2),
      target,
    })),
  );
}

function measureArea(nodes: readonly BracketNode[]): Rectangle {
  const x = Math.min(...nodes.map((node) => node.x)) - PADDING;
  const y = Math.min(...nodes.map((node) => node.y)) - HEADING_HEIGHT;
  const right = Math.max(...nodes.map((node) => node.x + node.width)) + PADDING;
  const bottom = Math.max(...nodes.map((node) => node.y)) + NODE_HEIGHT + BOTTOM_PADDING;
  return { x, y, width: right - x, height: bottom - y };
}

/** Positions every knockout match. `selectedStage` must be the stage of a bracket round. */
export function computeBracketLayout(
  matches: readonly Match[],
  selectedStage: Stage,
): BracketLayout {
  const columns = positionColumns(matches, selectedStage);
  const nodes = columns.flat();

  const finalNode = nodes.at(-1);
  const thirdPlaceMatch = matches.find((match) => match.stage === 'THIRD');
  if (finalNode && thirdPlaceMatch) {
    const y = finalNode.y + ROW_PITCH + HEADING_HEIGHT;
    nodes.push({ ...finalNode, match: thirdPlaceMatch, y });
  }

  const firstSelectedIndex = nodes.findIndex((node) => node.match.stage === selectedStage);
  const { width, height } = measureArea(nodes);
  return {
    size: { width, height },
    nodes,
    connectors: listConnectors(columns),
    focusArea: measureArea(nodes.slice(firstSelectedIndex)),
  };
}
