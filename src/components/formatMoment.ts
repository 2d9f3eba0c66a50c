const DAY_MS = 24 * 60 * 60_000;

const clock = new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit' });
const calendar = new Intl.DateTimeFormat(undefined, { day: 'numeric', month: 'short', year: 'numeric' });

const midnightOf = (date: Date) => new Date(date).setHours(0, 0, 0, 0);

/** A past moment as "Today, 14:05", "Yesterday, 09:30" or "5 Jan 2026", in the device's own style. */
export function formatMoment(isoDate: string, now = new Date()): string {
  const date = new Date(isoDate);
  // Rounded, because a day on which the clocks change is not 24 hours long.
  const day = ['Today', 'Yesterday'][Math.round((midnightOf(now) - midnightOf(date)) / DAY_MS)];
  return day ? `${day}, ${clock.format(date)}` : calendar.format(date);
}
