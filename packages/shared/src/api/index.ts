export type * from './BackendClient';
