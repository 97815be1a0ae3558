import { getBandColors, type ColorPair, type Theme } from '../../../theme';
import type { SeverityRating } from './findRating';

export function getRatingColors({ tones }: Theme, { bandColor }: SeverityRating): ColorPair {
  return bandColor ? getBandColors(bandColor) : tones.neutral;
}
