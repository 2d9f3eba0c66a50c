/** In the device's own time zone, which is named, as a deadline is easily misread. */
export const formatDeadline = (isoDate: string): string =>
  new Date(isoDate).toLocaleString(undefined, {
    weekday: 'short',
    day: 'numeric',
    month: 'short',
    year: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
    timeZoneName: 'short',
  });

export const formatDay = (isoDate: string): string =>
  new Date(isoDate).toLocaleDateString(undefined, { day: 'numeric', month: 'long', year: 'numeric' });
