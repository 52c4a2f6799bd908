import type {
  AccessCondition,
  Coordinates,
  EventRecord,
  OccupancyType,
  Severity,
} from '@reliefmark/domain';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { TFunction } from 'i18next';

const MINUTE_MS = 60_000;

/** Turns values into text in the user's language. Timestamps are ISO 8601 strings. */
export interface Formatter {
  formatNumber(value: number): string;
  /** `09:14` */
  formatTime(timestamp: string): string;
  /** `today 09:14`, `yesterday 22:40` or `3 Jan 09:14`, with the year when it is not this one. */
  formatDateTime(timestamp: string): string;
  /** `09:14` today, otherwise as `formatDateTime`. */
  formatShortDateTime(timestamp: string): string;
  /** `48 min` */
  formatAge(timestamp: string): string;
  /** `48 min ago` */
  formatTimeAgo(timestamp: string): string;
  /** `320 m` or `1.2 km` */
  formatDistance(distanceM: number): string;
  formatBytes(byteCount: number): string;
  /** `−34.85103, −56.19641`, with a decimal point in every language. */
  formatCoordinates(coordinates: Coordinates): string;
  /** The type's name, or the user's own text for type `other`. */
  formatEventType(
    event: Pick<EventRecord, 'type'> & Partial<Pick<EventRecord, 'typeOther'>>,
  ): string;
  formatAccess(accessCondition: AccessCondition): string;
  formatOccupancy(occupancyType: OccupancyType): string;
  /** `4 · Severe` */
  formatSeverity(severity: Severity): string;
}

export function createFormatter(locale: string, t: TFunction, getTime: () => number): Formatter {
  const numberFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 1 });
  const timeFormat = new Intl.DateTimeFormat(locale, {
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
  });
  const dayFormat = new Intl.DateTimeFormat(locale, { day: 'numeric', month: 'short' });
  const dateFormat = new Intl.DateTimeFormat(locale, {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
  });

  const formatNumber = (value: number): string => numberFormat.format(value);
  const formatTime = (timestamp: string): string => timeFormat.format(new Date(timestamp));
  const getAgeInDays = (timestamp: string): number =>
    differenceInCalendarDays(getTime(), timestamp);
  const getAgeInMinutes = (timestamp: string): number =>
    Math.floor((getTime() - Date.parse(timestamp)) / MINUTE_MS);

  function formatDateTime(timestamp: string): string {
    const time = formatTime(timestamp);
    const ageInDays = getAgeInDays(timestamp);
    if (ageInDays === 0) return t('common.time.today', { time });
    if (ageInDays === 1) return t('common.time.yesterday', { time });
    const date = new Date(timestamp);
    const isThisYear = date.getFullYear() === new Date(getTime()).getFullYear();
    return `${(isThisYear ? dayFormat : dateFormat).format(date)} ${time}`;
  }

  function formatAge(timestamp: string): string {
    const minutes = getAgeInMinutes(timestamp);
    if (minutes < 1) return t('common.time.now');
    if (minutes < 60) return t('common.time.minutes', { value: minutes });
    if (minutes < 24 * 60) return t('common.time.hours', { value: Math.floor(minutes / 60) });
    return t('common.time.days', { value: Math.floor(minutes / (24 * 60)) });
  }

  return {
    formatNumber,
    formatTime,
    formatDateTime,
    formatAge,
    formatShortDateTime: timestamp =>
      (getAgeInDays(timestamp) === 0 ? formatTime : formatDateTime)(timestamp),
    formatTimeAgo: timestamp =>
      getAgeInMinutes(timestamp) < 1
        ? t('common.time.justNow')
        : t('common.time.ago', { age: formatAge(timestamp) }),
    formatDistance(distanceM) {
      if (distanceM < 200) return `${Math.round(distanceM)} m`;
      if (distanceM < 995) return `${Math.round(distanceM / 10) * 10} m`;
      return `${formatNumber(distanceM < 10_000 ? distanceM / 1000 : Math.round(distanceM / 1000))} km`;
    },
    formatBytes(byteCount) {
      if (byteCount < 1e6) return `${formatNumber(Math.ceil(byteCount / 1e3))} kB`;
      return byteCount < 1e9
        ? `${formatNumber(byteCount / 1e6)} MB`
        : `${formatNumber(byteCount / 1e9)} GB`;
    },
    formatCoordinates: ({ lat, lng }) => `${lat.toFixed(5)}, ${lng.toFixed(5)}`.replace(/-/g, '−'),
    formatEventType: ({ type, typeOther }) =>
      (type === 'other' && typeOther) || t(`event.type.${type}`),
    // The fallback key covers a value that a newer server added.
    formatAccess: accessCondition => t([`event.access.${accessCondition}`, 'common.unknown']),
    formatOccupancy: occupancyType => t([`event.occupancy.${occupancyType}`, 'common.unknown']),
    formatSeverity: severity => `${severity} · ${t(`event.severity.${severity}`)}`,
  };
}
