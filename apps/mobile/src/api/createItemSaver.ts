import { isTransientError } from './ApiError';
import { sendJson } from './client';
import { getItems } from './pagination';

/**
 * Returns a function that replaces item `id` of the collection at `path`, or creates an item without `id`.
 * A creation that got no response may have taken effect, so the next call updates that item instead of adding a second.
 */
export function createItemSaver<Input extends object>(
  path: string,
  id: string | undefined,
): (input: Input) => Promise<void> {
  let idsBeforeLostResponse: string[] | undefined;

  return async (input) => {
    if (id) return sendJson('put', `${path}/${id}`, input);

    const ids = (await getItems<{ id: string }>(path)).map((item) => item.id);
    const createdId = ids.find((other) => idsBeforeLostResponse?.includes(other) === false);
    if (createdId) return sendJson('put', `${path}/${createdId}`, input);
    try {
      await sendJson('post', path, input);
    } catch (error) {
      if (isTransientError(error)) idsBeforeLostResponse = ids;
      throw error;
    }
  };
}
