export type { DescribeField, FieldDescription } from './EditDetails';
export * from './HistoryCard';
