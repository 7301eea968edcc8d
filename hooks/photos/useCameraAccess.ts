import { useCameraPermissions } from 'expo-camera';
import { useEffect, useState } from 'react';
import { toAppError } from '@/domain/errors/toAppError';
import { useInForeground } from '../core/useInForeground';

/** Requests camera permission on mount, and rereads it when the user returns from Settings. */
export function useCameraAccess(): 'pending' | 'granted' | 'denied' {
  const [permission, requestPermission, readPermission] = useCameraPermissions({ get: false });
  const [hasResponse, setHasResponse] = useState(false);

  useEffect(() => {
    void requestPermission()
      .catch(toAppError)
      .then(() => setHasResponse(true));
    return useInForeground.subscribe((isInForeground) => {
      if (isInForeground) readPermission().catch(toAppError);
    });
  }, [requestPermission, readPermission]);

  if (permission?.granted) return 'granted';
  return hasResponse ? 'denied' : 'pending';
}
