/** Stands still unless `ticking`, and jumps when told to. */
export function testClock(
  start: string | Date = '2027-01-06T14:00:00Z',
  {ticking = false} = {},
) {
  const elapsed = () => (ticking ? Date.now() : 0);
  let offset = new Date(start).getTime() - elapsed();
  return {
    now: () => new Date(offset + elapsed()),
    advance(byMs: number) {
      offset += byMs;
    },
    set(instant: string | Date) {
      offset = new Date(instant).getTime() - elapsed();
    },
  };
}
