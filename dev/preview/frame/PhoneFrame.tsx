import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { APP_VIEW_PATH } from '../appViewPath';
import { PHONE_SIZE } from '../phoneMetrics';
import { LockScreen } from './LockScreen';

/** The height that the bezel and the page's padding add to the screen. */
const VERTICAL_MARGIN = 56;

/** The app runs in an iframe, because modals and `useWindowDimensions` use the whole document. */
export function PhoneFrame(): ReactElement {
  const { height: windowHeight } = useWindowDimensions();
  const scale = Math.min(1, (windowHeight - VERTICAL_MARGIN) / PHONE_SIZE.height);

  return (
    <div style={{ width: PHONE_SIZE.width * scale, height: PHONE_SIZE.height * scale }}>
      <div className="phone-frame" style={{ ...PHONE_SIZE, transform: `scale(${scale})` }}>
        <iframe title="Toeboard" src={APP_VIEW_PATH} {...PHONE_SIZE} />
        <LockScreen />
      </div>
    </div>
  );
}
