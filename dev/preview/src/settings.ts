import type { PermissionAdapter, PermissionState } from '@soako/mobile/src/adapters';

/** Tests set `preview.apiUrl`, so that one export serves a server on any port. */
export const apiUrl =
  localStorage.getItem('preview.apiUrl') ??
  process.env.EXPO_PUBLIC_API_URL ??
  `http://${window.location.hostname}:8080`;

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

/** Appends to the JSON array `preview.log.<name>` in localStorage what a phone would have done. */
export async function logCall(name: string, value: unknown): Promise<void> {
  const key = `preview.log.${name}`;
  const entries = JSON.parse(localStorage.getItem(key) ?? '[]') as unknown[];
  localStorage.setItem(key, JSON.stringify([...entries, value]));
  console.info(key, value);
}
