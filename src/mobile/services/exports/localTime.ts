const MINUTE_MS = 60_000;

/** `2027-01-07 09:14:05` in the device's time zone. */
export function formatLocalTime(time: string | number): string {
  const date = new Date(time);
  const text = new Date(date.getTime() - date.getTimezoneOffset() * MINUTE_MS).toISOString();
  return `${text.slice(0, 10)} ${text.slice(11, 19)}`;
}

/** `UTC-03:00`: the device's offset at `time`. */
export function formatUtcOffset(time: string | number): string {
  const minutesBehind = new Date(time).getTimezoneOffset();
  const duration = new Date(Math.abs(minutesBehind) * MINUTE_MS).toISOString().slice(11, 16);
  return `UTC${minutesBehind > 0 ? '-' : '+'}${duration}`;
}
