export { formatDuration, convertToMegabytes, joinDetails } from './formatters';
export type { Formatters } from './formatters';
export * from './listMediaCounts';
export type { Terms } from './terms';
export * from './useFormatters';
export * from './useTerms';
