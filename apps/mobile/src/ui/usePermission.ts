import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { PermissionAdapter, PermissionState } from '../adapters';

/** Reads the permission again when the user returns from the phone's settings. */
export function usePermission(adapter: PermissionAdapter): {
  permission: PermissionState;
  requestPermission: () => Promise<PermissionState>;
} {
  const [permission, setPermission] = useState<PermissionState>('undetermined');
  useEffect(() => {
    const readPermission = (): void => void adapter.getPermission().then(setPermission);
    readPermission();
    const subscription = AppState.addEventListener('change', readPermission);
    return () => subscription.remove();
  }, [adapter]);

  const requestPermission = async (): Promise<PermissionState> => {
    const result = await adapter.requestPermission();
    setPermission(result);
    return result;
  };
  return { permission, requestPermission };
}
