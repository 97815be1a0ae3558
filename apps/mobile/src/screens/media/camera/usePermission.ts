import { useEffect, useState } from 'react';
import type { DevicePermission } from '../../../device/media/MediaDevices';
import { useAppDispatch, useAppSelector } from '../../../hooks';
import { logError, selectIsForeground } from '../../../store';

type PermissionStatus = 'undetermined' | 'granted' | 'denied';

/**
 * Prompts once, when `isRequired` first becomes true. After a denial it checks again on each return
 * to the foreground, since the user may have granted access in the device settings.
 */
export function usePermission(permission: DevicePermission, isRequired: boolean): PermissionStatus {
  const dispatch = useAppDispatch();
  const isForeground = useAppSelector(selectIsForeground);
  const [status, setStatus] = useState<PermissionStatus>('undetermined');
  const shouldPrompt = status === 'undetermined' && isRequired;
  const shouldCheck = status === 'denied' && isForeground;

  useEffect(() => {
    if (!shouldPrompt && !shouldCheck) return;
    const accessRequest = shouldPrompt ? permission.requestAccess() : permission.checkAccess();
    accessRequest.then(
      (isGranted) => setStatus(isGranted ? 'granted' : 'denied'),
      (error: unknown) => {
        dispatch(logError(error));
        setStatus('denied');
      },
    );
  }, [dispatch, permission, shouldPrompt, shouldCheck]);

  return status;
}
