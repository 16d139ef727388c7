import type { PermissionAdapter, PermissionState } from '../types';

interface PermissionResponse {
  status: 'granted' | 'undetermined' | 'denied';
  canAskAgain: boolean;
}

function toPermissionState({ status, canAskAgain }: PermissionResponse): PermissionState {
  return status === 'denied' && !canAskAgain ? 'blocked' : status;
}

export function createPermissionAdapter(
  getNativePermission: () => Promise<PermissionResponse>,
  requestNativePermission: () => Promise<PermissionResponse>,
): PermissionAdapter {
  return {
    getPermission: async () => toPermissionState(await getNativePermission()),
    requestPermission: async () => toPermissionState(await requestNativePermission()),
  };
}
