import { useEffect, useState } from 'react';

import { useServices } from '../../../context';
import type { PermissionStatus } from '../../../services';

interface CameraPermissionState {
  /** Null until the first check completes. */
  status: PermissionStatus | null;
  requestAccess: () => void;
}

/** Checks the permission on mount and on each return to the foreground, as from system settings. */
export function useCameraPermission(isForeground: boolean): CameraPermissionState {
  const { cameraPermission } = useServices();
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    if (isForeground) {
      cameraPermission.getStatus().then(setStatus, () => setStatus('denied'));
    }
  }, [cameraPermission, isForeground]);

  return {
    status,
    requestAccess: () =>
      cameraPermission.requestAccess().then(setStatus, () => setStatus('denied')),
  };
}
