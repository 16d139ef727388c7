import { updateSessionUser } from '../stores/session';
import { sendJson } from './client';
import type { Schemas } from './types';

export async function updateUser(update: Schemas['UserUpdate']): Promise<void> {
  await updateSessionUser(await sendJson<Schemas['User']>('patch', '/me', update));
}
