import {
  clampTransform,
  computeFocusTransform,
  zoomTransform,
} from '../../../domain/bracket/viewport';

const BOUNDS = { content: { width: 800, height: 2000 }, viewport: { width: 400, height: 500 } };

describe('zoomTransform', () => {
  it('keeps the content under the focal point in position', () => {
    const zoom = { factor: 1.5, focalPoint: { x: 100, y: 200 } };

    const transform = zoomTransform({ x: -100, y: -400, scale: 1 }, zoom, BOUNDS);

    expect(transform).toEqual({ x: -200, y: -700, scale: 1.5 });
  });

  it('does not move the content at the maximum scale', () => {
    const zoom = { factor: 1.5, focalPoint: { x: 100, y: 200 } };

    const transform = zoomTransform({ x: -100, y: -400, scale: 2 }, zoom, BOUNDS);

    expect(transform).toEqual({ x: -100, y: -400, scale: 2 });
  });
});

describe('clampTransform', () => {
  it.each([
    ['top left', { x: 50, y: 50, scale: 1 }, { x: 0, y: 0, scale: 1 }],
    ['bottom right', { x: -9000, y: -9000, scale: 1 }, { x: -400, y: -1500, scale: 1 }],
  ])('stops at the %s corner', (_corner, transform, expectedTransform) => {
    expect(clampTransform(transform, BOUNDS)).toEqual(expectedTransform);
  });

  it('centres the whole content at the minimum scale', () => {
    expect(clampTransform({ x: 0, y: 0, scale: 0 }, BOUNDS)).toEqual({ x: 100, y: 0, scale: 0.25 });
  });
});

describe('computeFocusTransform', () => {
  it('shows the top left of an area that exceeds the viewport', () => {
    const area = { x: 200, y: 300, width: 600, height: 1000 };

    expect(computeFocusTransform(area, BOUNDS)).toEqual({ x: -200, y: -300, scale: 1 });
  });

  it('shrinks a slightly wider area to the width of the viewport', () => {
    const area = { x: 300, y: 500, width: 500, height: 1000 };

    expect(computeFocusTransform(area, BOUNDS)).toEqual({ x: -240, y: -400, scale: 0.8 });
  });

  it('enlarges a small area to the width of the viewport', () => {
    const area = { x: 480, y: 800, width: 320, height: 200 };

    expect(computeFocusTransform(area, BOUNDS)).toEqual({ x: -600, y: -875, scale: 1.25 });
  });
});
