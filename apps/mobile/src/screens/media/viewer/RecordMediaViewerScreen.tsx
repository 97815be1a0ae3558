import type { ReactElement } from 'react';
import type { RootStackScreenProps } from '../../../navigation/types';
import { MediaViewer } from './MediaViewer';

export function RecordMediaViewerScreen({
  navigation,
  route,
}: RootStackScreenProps<'RecordMediaViewer'>): ReactElement {
  return <MediaViewer {...route.params} onClose={navigation.goBack} />;
}
