/** One spelling for each instant, to the millisecond, as the API sends it back. */
export function inUtc(time: string): string {
  return new Date(time).toISOString()
}
