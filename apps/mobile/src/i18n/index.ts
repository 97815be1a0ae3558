export { formatDuration, convertToMegabytes, joinDetails } from './formatters';
export * from './listMediaCounts';
export * from './useFormatters';
export * from './useTerms';
