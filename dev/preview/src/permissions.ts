import type { PermissionAdapter, PermissionState } from '@soako/mobile/src/adapters';

/** A request is granted unless localStorage has `preview.permission.<name>` set to `denied` or `blocked`. */
export function createPermissionAdapter(
  name: 'camera' | 'location' | 'notifications',
): PermissionAdapter {
  const key = `preview.permission.${name}`;
  const getPermission = async (): Promise<PermissionState> =>
    (localStorage.getItem(key) ?? 'undetermined') as PermissionState;
  return {
    getPermission,
    async requestPermission() {
      if ((await getPermission()) === 'undetermined') localStorage.setItem(key, 'granted');
      return getPermission();
    },
  };
}
