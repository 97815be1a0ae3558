import type { Media } from '@toeboard/shared';
import type { ReactElement } from 'react';
import { shallowEqual } from 'react-redux';
import { useAppSelector } from '../../../hooks';
import type { RootStackScreenProps } from '../../../navigation/types';
import { selectAnswerSource, selectRecord, type RootState } from '../../../store';
import { MediaViewer } from './MediaViewer';

/** Route parameters are a snapshot, and a pending file can arrive while the viewer is open. */
function selectLatestItem(state: RootState, item: Media): Media {
  const recordId = selectAnswerSource(state, item.parent_id)?.inspectionId ?? item.parent_id;
  return selectRecord(state, recordId)?.record.media.find(({ id }) => id === item.id) ?? item;
}

export function RecordMediaViewerScreen({
  navigation,
  route,
}: RootStackScreenProps<'RecordMediaViewer'>): ReactElement {
  const media = useAppSelector(
    (state) => route.params.media.map((item) => selectLatestItem(state, item)),
    shallowEqual,
  );
  return (
    <MediaViewer
      media={media}
      initialIndex={route.params.initialIndex}
      onClose={navigation.goBack}
    />
  );
}
