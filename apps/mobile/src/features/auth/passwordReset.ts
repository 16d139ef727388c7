import { sendJson } from '../../api/client';
import type { Schemas } from '../../api/types';
import { startSession } from '../../stores/session';

export function sendResetCode(request: Schemas['PasswordResetCodeRequest']): Promise<void> {
  return sendJson('post', '/auth/password-reset-codes', request);
}

export async function resetPassword(request: Schemas['PasswordResetRequest']): Promise<void> {
  await startSession(await sendJson<Schemas['Session']>('post', '/auth/password-resets', request));
}
