import type { Adapters } from './types';

export type * from './types';

let installedAdapters: Adapters | undefined;

export function installAdapters(adapters: Adapters): void {
  installedAdapters = adapters;
}

/** The adapters that the entry point passed to <App>. Not available at module scope. */
export function getAdapters(): Adapters {
  if (!installedAdapters) throw new Error('getAdapters was called before installAdapters');
  return installedAdapters;
}
