import { findNewGoal } from '../../../domain/matchCentre/newGoal';
import { buildMatch } from '../../support/builders';

const goal = { id: 'goal-1' };
const goallessMatch = buildMatch({ status: 'LIVE', updatedAt: 0 });

it('returns a goal that the next refresh adds', () => {
  expect(findNewGoal(goallessMatch, { ...goallessMatch, goals: [goal], updatedAt: 30_000 })).toBe(
    goal,
  );
});

it('ignores a goal that the previous version already had', () => {
  const match = { ...goallessMatch, goals: [goal] };

  expect(findNewGoal(match, { ...match, updatedAt: 30_000 })).toBeUndefined();
});

it('ignores a goal that arrives while a stale cache catches up', () => {
  expect(
    findNewGoal(goallessMatch, { ...goallessMatch, goals: [goal], updatedAt: 600_000 }),
  ).toBeUndefined();
});
