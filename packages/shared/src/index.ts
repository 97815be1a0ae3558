export * from './api';
export * from './errors';
export * from './exports';
export * from './limits';
export * from './rules';
export * from './schemas';
