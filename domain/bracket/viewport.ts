// Functions with the 'worklet' directive also run on the UI thread during a gesture.

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export type Rectangle = Point & Size;

/** Maps the content point `p` to the viewport point `(x, y) + scale × p`. */
export interface ViewportTransform extends Point {
  scale: number;
}

export interface ViewportBounds {
  content: Size;
  viewport: Size;
}

interface Zoom {
  factor: number;
  /** In viewport coordinates. */
  focalPoint: Point;
}

const MAX_SCALE = 2;
const MIN_LEGIBLE_SCALE = 0.8;

function clampValue(value: number, [min, max]: [number, number]): number {
  'worklet';
  return Math.min(max, Math.max(min, value));
}

/** Content that is shorter than the viewport is centred; longer content must cover it. */
export function getOffsetRange(contentLength: number, viewportLength: number): [number, number] {
  'worklet';
  const freeLength = viewportLength - contentLength;
  return freeLength > 0 ? [freeLength / 2, freeLength / 2] : [freeLength, 0];
}

/** The lower limit is the scale at which the whole content is visible. */
function getScaleRange({ content, viewport }: ViewportBounds): [number, number] {
  'worklet';
  return [Math.min(1, viewport.width / content.width, viewport.height / content.height), MAX_SCALE];
}

export function clampTransform(
  transform: ViewportTransform,
  bounds: ViewportBounds,
): ViewportTransform {
  'worklet';
  const { content, viewport } = bounds;
  const scale = clampValue(transform.scale, getScaleRange(bounds));
  return {
    x: clampValue(transform.x, getOffsetRange(content.width * scale, viewport.width)),
    y: clampValue(transform.y, getOffsetRange(content.height * scale, viewport.height)),
    scale,
  };
}

/** Multiplies the scale by `factor`. The content under `focalPoint` stays there within `bounds`. */
export function zoomTransform(
  transform: ViewportTransform,
  { factor, focalPoint }: Zoom,
  bounds: ViewportBounds,
): ViewportTransform {
  'worklet';
  const scale = clampValue(transform.scale * factor, getScaleRange(bounds));
  const appliedFactor = scale / transform.scale;
  const x = focalPoint.x - (focalPoint.x - transform.x) * appliedFactor;
  const y = focalPoint.y - (focalPoint.y - transform.y) * appliedFactor;
  return clampTransform({ x, y, scale }, bounds);
}

/** Enlarges an area that fits, and shrinks one only to fit its width at a legible scale. */
function computeFocusScale(area: Size, viewport: Size): number {
  const widthScale = viewport.width / area.width;
  if (widthScale < 1) return widthScale >= MIN_LEGIBLE_SCALE ? widthScale : 1;
  return clampValue(Math.min(widthScale, viewport.height / area.height), [1, MAX_SCALE]);
}

/** Centres `area` along each axis on which it fits, and otherwise shows its start. */
export function computeFocusTransform(area: Rectangle, bounds: ViewportBounds): ViewportTransform {
  const { viewport } = bounds;
  const scale = computeFocusScale(area, viewport);
  const [, left] = getOffsetRange(area.width * scale, viewport.width);
  const [, top] = getOffsetRange(area.height * scale, viewport.height);
  return clampTransform({ x: left - area.x * scale, y: top - area.y * scale, scale }, bounds);
}
