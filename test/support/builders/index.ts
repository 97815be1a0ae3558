export * from './ids';
export * from './media';
export * from './records';
export * from './tenants';
