import MockAdapter from 'axios-mock-adapter';
import { api } from '../src/api/client';
import type { Schemas } from '../src/api/types';

/** A request without a registered reply fails as an unavailable service. */
export const fakeApi = new MockAdapter(api);

export function buildError(code: Schemas['ErrorCode'], details?: Schemas['ErrorDetails']) {
  return { error: { code, message: code, details } };
}

export function buildPage<Item>(items: Item[], nextCursor: string | null = null) {
  return { items, nextCursor };
}

/** The JSON bodies that the app sent to `path`, oldest first. */
export function getRequestBodies(method: 'post' | 'put' | 'patch' | 'delete', path: string) {
  return fakeApi.history[method]
    .filter((request) => request.url === path)
    .map((request) => request.data && JSON.parse(request.data));
}
