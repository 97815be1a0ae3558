import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatMediaLabel, type MediaItem } from '../display/mediaItem';
import { FullScreenLayout } from '../fullScreen/FullScreenLayout';
import { Pager } from './Pager';
import { PhotoPage } from './PhotoPage';
import { ThumbnailStrip } from './ThumbnailStrip';
import { VideoPage } from './VideoPage';

interface MediaViewerProps<Item> {
  media: Item[];
  initialIndex: number;
  onClose: () => void;
  renderActions?: (currentItem: Item) => ReactNode;
}

export function MediaViewer<Item extends MediaItem>({
  media,
  initialIndex,
  onClose,
  renderActions,
}: MediaViewerProps<Item>): ReactElement {
  const { t } = useTranslation();
  // A reminder can open a screen over the viewer, where a video would keep playing.
  const isFocused = useIsFocused();
  const [selectedIndex, setSelectedIndex] = useState(initialIndex);
  const [zoomedItemId, setZoomedItemId] = useState<string | null>(null);
  // Deleting the last item of the list leaves selectedIndex out of range.
  const currentIndex = Math.min(selectedIndex, media.length - 1);
  const currentItem = media[currentIndex];

  function selectIndex(index: number): void {
    setSelectedIndex(index);
    setZoomedItemId(null);
  }

  function renderPage(item: Item, index: number): ReactElement {
    if (item.kind === 'video') {
      return <VideoPage item={item} isCurrent={isFocused && item === currentItem} />;
    }
    return (
      <PhotoPage
        item={item}
        label={formatMediaLabel(t, item, index, media.length)}
        isZoomed={item.id === zoomedItemId}
        onZoomChange={(isZoomed) => setZoomedItemId(isZoomed ? item.id : null)}
      />
    );
  }

  return (
    <FullScreenLayout
      title={
        currentItem && t('media.position', { position: currentIndex + 1, total: media.length })
      }
      closeLabel={t('common.close')}
      onClose={onClose}
    >
      <Pager
        items={media}
        index={currentIndex}
        isSwipeEnabled={zoomedItemId !== currentItem?.id}
        onIndexChange={selectIndex}
        renderPage={renderPage}
      />
      {media.length > 1 && (
        <ThumbnailStrip media={media} currentIndex={currentIndex} onSelect={selectIndex} />
      )}
      {currentItem && renderActions?.(currentItem)}
    </FullScreenLayout>
  );
}
