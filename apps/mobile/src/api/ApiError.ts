import type { Schemas } from './types';

/** `network` means that no response arrived, so the request may or may not have taken effect. */
export type ApiErrorCode = Schemas['ErrorCode'] | 'network';

export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly details: Schemas['ErrorDetails'];

  constructor(body: { code: ApiErrorCode; message: string; details?: Schemas['ErrorDetails'] }) {
    super(body.message);
    this.name = 'ApiError';
    this.code = body.code;
    this.details = body.details ?? {};
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

/** Whether the same request may succeed when it is repeated. */
export function isTransientError(error: unknown): boolean {
  return hasErrorCode(error, 'network', 'internal', 'service_unavailable');
}
