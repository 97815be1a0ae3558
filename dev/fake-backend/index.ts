export { createDemoBackend } from './createDemoBackend';
export type { FakeEnvironment } from './environment';
export { FakeBackend } from './FakeBackend';
export type { Fault, MethodName } from './faults';
export type { StoredMedia } from './MediaStore';
export { findActionSource, listReportActions } from './recordLinks';
