import type { PermissionAdapter, PermissionState } from '../types';

interface PermissionResponse {
  status: `${'granted' | 'undetermined' | 'denied'}`;
  canAskAgain: boolean;
}

function toPermissionState({ status, canAskAgain }: PermissionResponse): PermissionState {
  return status === 'denied' && !canAskAgain ? 'blocked' : status;
}

export function createPermissionAdapter(
  get: () => Promise<PermissionResponse>,
  request: () => Promise<PermissionResponse>,
): PermissionAdapter {
  return {
    getPermission: async () => toPermissionState(await get()),
    requestPermission: async () => toPermissionState(await request()),
  };
}
