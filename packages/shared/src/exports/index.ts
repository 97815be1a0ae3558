export { BYTE_ORDER_MARK } from './cells';
export * from './exportLayout';
