import { latitudeSchema, longitudeSchema, parseNumberInput } from '@toeboard/shared';
import type { ReportDraftValues } from '../../../store';

export type ReportLocation = NonNullable<ReportDraftValues['location']>;
export type Coordinates = Pick<ReportLocation, 'lat' | 'lng'>;

const SCHEMAS_BY_AXIS = { lat: latitudeSchema, lng: longitudeSchema };

/** Map apps copy up to 15 decimal places. The tenth is already far below a millimetre. */
const EXCESS_DECIMAL_PLACES = /(\.\d{10})\d+/;

/** Returns null for invalid text. A coordinate has no thousands, so a comma marks its decimals. */
export function parseCoordinate(axis: keyof Coordinates, text: string): number | null {
  const result = parseNumberInput(text.replace(',', '.').replace(EXCESS_DECIMAL_PLACES, '$1'), '.');
  if (!result.isValid) return null;
  return SCHEMAS_BY_AXIS[axis].safeParse(result.value).data ?? null;
}

/** "53.4808, -2.2426". */
export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(4)}, ${lng.toFixed(4)}`;
}
