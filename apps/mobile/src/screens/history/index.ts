export * from './HistoryCard';
export type * from './historyItems';
