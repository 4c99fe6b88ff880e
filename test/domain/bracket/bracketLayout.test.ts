import finalSnapshot from '../../../data/snapshots/final.json';
import { computeBracketLayout, NODE_HEIGHT } from '../../../domain/bracket/bracketLayout';

const ROUND_STAGES = ['R32', 'R16', 'QF', 'SF', 'FINAL'];

function hasOverlap(first, second) {
  const overlapsHorizontally =
    first.x < second.x + second.width && second.x < first.x + first.width;
  return overlapsHorizontally && Math.abs(first.y - second.y) < NODE_HEIGHT;
}

describe('computeBracketLayout', () => {
  it.each(ROUND_STAGES)('has a node for all 32 knockout matches when %s is selected', (stage) => {
    const { nodes } = computeBracketLayout(finalSnapshot.matches, stage);

    expect(new Set(nodes.map((node) => node.match.id)).size).toBe(32);
  });

  it.each(ROUND_STAGES)('has no overlapping nodes when %s is selected', (stage) => {
    const { nodes } = computeBracketLayout(finalSnapshot.matches, stage);

    const overlappingNodes = nodes.filter((node) =>
      nodes.some((other) => other !== node && hasOverlap(node, other)),
    );
    expect(overlappingNodes).toEqual([]);
  });

  it('connects each match to the two matches whose winners played it', () => {
    const { connectors } = computeBracketLayout(finalSnapshot.matches, 'R32');

    const winners = connectors.map(({ sources }) => sources.map((node) => node.match.winnerTeamId));
    const pairings = connectors.map(({ target }) => [
      target.match.homeTeamId,
      target.match.awayTeamId,
    ]);
    expect(winners).toHaveLength(15);
    expect(winners).toEqual(pairings);
  });

  it('fits the finished quarter-finals and later rounds into a width of 390', () => {
    expect(computeBracketLayout(finalSnapshot.matches, 'QF').focusArea.width).toBe(390);
  });
});
