export * from './HeadlessApp';
export * from './promises';
