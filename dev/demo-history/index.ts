export { buildDemoRecords } from './buildDemoRecords';
export { DEMO_HISTORIES } from './histories';
export { seedFakeBackend } from './seedFakeBackend';
export type { DemoHistory } from './types';
