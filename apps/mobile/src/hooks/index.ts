export { useDevice } from '../providers/DeviceContext';
export { useRuntime } from '../providers/RuntimeContext';
export { useToast } from '../providers/ToastProvider';
export * from './storeHooks';
export { useBottomInset } from './useBottomInset';
export * from './useCurrentTime';
export * from './useIsShortWindow';
export * from './usePullToRefresh';
export * from './useRecordTitles';
