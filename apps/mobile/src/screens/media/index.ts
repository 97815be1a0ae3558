export { usePendingPickRecovery } from './attachment/usePendingPickRecovery';
export { usePhotoProcessing } from './attachment/usePhotoProcessing';
export { CameraScreen } from './camera/CameraScreen';
export { DraftMediaField } from './DraftMediaField';
export { PhotoMarkupScreen } from './markup/PhotoMarkupScreen';
export { MediaGallery } from './MediaGallery';
export { DraftMediaViewerScreen } from './viewer/DraftMediaViewerScreen';
export { RecordMediaViewerScreen } from './viewer/RecordMediaViewerScreen';
