import type { Size } from '../../../device/media/MediaDevices';
import type { MarkupColorName } from '../../../theme';
import type { Point } from '../geometry';

export type MarkupTool = 'pen' | 'arrow' | 'circle';

export interface StrokeStyle {
  tool: MarkupTool;
  colorName: MarkupColorName;
}

/** Points are in photo pixels, so a stroke is independent of the size at which it is displayed. */
export interface Stroke extends StrokeStyle {
  points: Point[];
}

const STROKE_WIDTH_PER_LONG_EDGE = 0.01;
const ARROWHEAD_LENGTH_PER_STROKE_WIDTH = 5;
const ARROWHEAD_ANGLE_RADIANS = Math.PI / 6;

export function getStrokeWidth({ width, height }: Size): number {
  return Math.max(width, height) * STROKE_WIDTH_PER_LONG_EDGE;
}

function formatPoint({ x, y }: Point): string {
  return `${Math.round(x)} ${Math.round(y)}`;
}

function buildPolylinePath(points: Point[]): string {
  return `M${points.map(formatPoint).join(' L')}`;
}

function buildArrowPath(tail: Point, tip: Point, strokeWidth: number): string {
  const shaftAngle = Math.atan2(tip.y - tail.y, tip.x - tail.x);
  const headLength = strokeWidth * ARROWHEAD_LENGTH_PER_STROKE_WIDTH;
  const getHeadPoint = (angleOffset: number): Point => ({
    x: tip.x - headLength * Math.cos(shaftAngle + angleOffset),
    y: tip.y - headLength * Math.sin(shaftAngle + angleOffset),
  });
  const head = [getHeadPoint(ARROWHEAD_ANGLE_RADIANS), tip, getHeadPoint(-ARROWHEAD_ANGLE_RADIANS)];
  return `${buildPolylinePath([tail, tip])} ${buildPolylinePath(head)}`;
}

/** The drag is the diameter, so a drag in any direction across an object encircles it. */
function buildCirclePath(start: Point, end: Point): string {
  // SVG enlarges a radius that is too short for its chord, so rounding down gives exact semicircles.
  const radius = Math.max(1, Math.floor(Math.hypot(end.x - start.x, end.y - start.y) / 2) - 1);
  const buildArc = (target: Point): string => `A${radius} ${radius} 0 0 1 ${formatPoint(target)}`;
  return `M${formatPoint(start)} ${buildArc(end)} ${buildArc(start)} Z`;
}

/** Returns SVG path data. */
export function buildStrokePath({ tool, points }: Stroke, strokeWidth: number): string {
  const start = points.at(0);
  const end = points.at(-1);
  if (!start || !end) return '';

  switch (tool) {
    case 'pen':
      return buildPolylinePath(points);
    case 'arrow':
      return buildArrowPath(start, end, strokeWidth);
    case 'circle':
      return buildCirclePath(start, end);
  }
}

export function extendLastStroke(strokes: Stroke[], point: Point): Stroke[] {
  const lastStroke = strokes.at(-1);
  if (!lastStroke) return strokes;
  return [...strokes.slice(0, -1), { ...lastStroke, points: [...lastStroke.points, point] }];
}
