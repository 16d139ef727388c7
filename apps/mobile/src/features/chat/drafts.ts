import { create } from 'zustand';
import { registerSessionCleanup } from '../../stores/session';

/** Typed text by booking id, so that leaving the chat for the map loses nothing. */
export const useChatDraftStore = create<Record<string, string | undefined>>(() => ({}));

registerSessionCleanup(() => useChatDraftStore.setState({}, true));
