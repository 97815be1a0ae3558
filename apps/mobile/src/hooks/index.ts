export { useDevice } from '../providers/DeviceContext';
export { useToast } from '../providers/ToastProvider';
export { useBottomInset } from './useBottomInset';
export * from './useCurrentTime';
