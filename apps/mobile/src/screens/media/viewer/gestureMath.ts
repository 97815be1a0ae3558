import type { Size } from '../../../device/media/MediaDevices';
import type { Point } from '../geometry';

interface PagerLayout {
  index: number;
  pageCount: number;
  pageWidth: number;
}

/** `x` and `y` translate the content's centre from the viewport's centre. */
export type ZoomTransform = {
  x: number;
  y: number;
  scale: number;
};

export const IDENTITY_TRANSFORM: ZoomTransform = { x: 0, y: 0, scale: 1 };

const MAX_SCALE = 5;
const VELOCITY_PROJECTION_SECONDS = 0.25;

function clampValue(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

/** Returns the fractional page index during a drag. */
export function getDragPosition(layout: PagerLayout, translationX: number): number {
  'worklet';
  return clampValue(layout.index - translationX / layout.pageWidth, 0, layout.pageCount - 1);
}

/** A swipe moves by at most one page, however fast it is. */
export function getTargetIndex(
  layout: PagerLayout,
  translationX: number,
  velocityX: number,
): number {
  'worklet';
  const position = getDragPosition(layout, translationX + velocityX * VELOCITY_PROJECTION_SECONDS);
  return clampValue(Math.round(position), layout.index - 1, layout.index + 1);
}

/** Multiplies the scale by `factor`, keeping the content under `focalPoint` stationary. */
export function scaleTransform(
  transform: ZoomTransform,
  factor: number,
  focalPoint: Point,
  viewport: Size,
): ZoomTransform {
  'worklet';
  const scale = clampValue(transform.scale * factor, 1, MAX_SCALE);
  const appliedFactor = scale / transform.scale;
  const focalX = focalPoint.x - viewport.width / 2;
  const focalY = focalPoint.y - viewport.height / 2;
  return {
    x: focalX - (focalX - transform.x) * appliedFactor,
    y: focalY - (focalY - transform.y) * appliedFactor,
    scale,
  };
}

/** Limits the translation so that the content's edges never move inside the viewport. */
export function clampTransform(
  { x, y, scale }: ZoomTransform,
  content: Size,
  viewport: Size,
): ZoomTransform {
  'worklet';
  const maxX = Math.max(0, (content.width * scale - viewport.width) / 2);
  const maxY = Math.max(0, (content.height * scale - viewport.height) / 2);
  return { x: clampValue(x, -maxX, maxX), y: clampValue(y, -maxY, maxY), scale };
}
