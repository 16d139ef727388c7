import * as z from 'zod/mini';

/** Counts Unicode characters as the server does. z.maxLength counts an emoji as two. */
export function limitCharacters(maxCount: number): z.core.$ZodCheck<string> {
  return z.refine<string>(
    (text) => Array.from(text).length <= maxCount,
    `Use at most ${maxCount} characters.`,
  );
}
