/** Appends to the JSON array `preview.log.<name>` in localStorage what a phone would have done. */
export async function logCall(name: string, value: unknown): Promise<void> {
  const key = `preview.log.${name}`;
  const entries = JSON.parse(localStorage.getItem(key) ?? '[]') as unknown[];
  localStorage.setItem(key, JSON.stringify([...entries, value]));
  console.info(key, value);
}
