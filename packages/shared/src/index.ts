export * from './api';
export * from './checksum';
export * from './errors';
export * from './exports';
export * from './limits';
export * from './rules';
export * from './schemas';
