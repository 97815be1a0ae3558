import { useState, type ReactElement } from 'react';
import type { Size } from '../../../device/media/MediaDevices';
import type { MediaItem } from '../display/mediaItem';
import { MediaPhoto } from '../display/MediaPhoto';
import { PageSpinner } from './PageSpinner';
import { ZoomableView } from './ZoomableView';

interface PhotoPageProps {
  item: MediaItem;
  label: string;
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
}

export function PhotoPage({ item, label, isZoomed, onZoomChange }: PhotoPageProps): ReactElement {
  const [photoSize, setPhotoSize] = useState<Size | null>(null);
  return (
    <ZoomableView contentSize={photoSize} isZoomed={isZoomed} onZoomChange={onZoomChange}>
      <MediaPhoto
        item={item}
        displaySize="page"
        accessibilityLabel={label}
        onLoad={({ source }) => setPhotoSize((size) => size ?? source)}
      >
        {!photoSize && <PageSpinner />}
      </MediaPhoto>
    </ZoomableView>
  );
}
