export { BYTE_ORDER_MARK, formatCell } from './cells';
export * from './exportLayout';
