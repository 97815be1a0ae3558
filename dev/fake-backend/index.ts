export { createDemoBackend } from './createDemoBackend';
export { FakeBackend } from './FakeBackend';
export type { Fault, MethodName } from './faults';
export { findActionSource, listReportActions } from './recordLinks';
