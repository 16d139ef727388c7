import { create } from 'zustand';

export const useConnectionStore = create(() => ({ isOnline: true, isSocketConnected: false }));

export function useIsOnline(): boolean {
  return useConnectionStore((state) => state.isOnline);
}
