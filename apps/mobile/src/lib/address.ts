/** "Anumansa Street, Osu" becomes "Osu": an address ends with its area. */
export function getAreaName(addressText: string): string {
  return addressText.slice(addressText.lastIndexOf(',') + 1).trim();
}
