import * as z from 'zod/mini';

/** Counts Unicode characters as the server does. z.maxLength counts an emoji as two. */
export function limitCharacters(maxCount: number): z.core.$ZodCheck<string> {
  return z.refine<string>(
    (text) => Array.from(text).length <= maxCount,
    `Use at most ${maxCount} characters.`,
  );
}

/** Accepts a code that is typed or pasted as "123 456" or "123-456". */
export function removeCodeSeparators(): z.core.$ZodCheck<string> {
  return z.overwrite<string>((text) => text.replace(/[\s-]/g, ''));
}
