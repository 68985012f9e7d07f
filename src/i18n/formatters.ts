import type { TFunction } from 'i18next';
import type { Clock } from '../platform/clock/clock';
import type { UnitSystem } from '../store/settingsStore';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

const UNITS = {
  metric: { short: 'm', shortM: 1, long: 'km', longM: 1000, speed: 'km/h' },
  imperial: {
    short: 'ft',
    shortM: 0.3048,
    long: 'mi',
    longM: 1609.344,
    speed: 'mph',
  },
};

type FractionDigits = 0 | 1 | 2;

/** A formatted number and its unit, for layouts that style the two differently. */
export interface Quantity {
  value: string;
  unit: string;
}

export interface Formatters {
  formatNumber(value: number, fractionDigits?: FractionDigits): string;
  /** Rounds down, so that 100% means complete. */
  formatPercent(fraction: number): string;
  /** Metres or feet when short, else kilometres or miles. */
  formatDistance(distanceM: number): string;
  formatQuantity(quantity: Quantity): string;
  formatBytes(byteCount: number): string;
  /** Always kilometres or miles. */
  getLongDistance(distanceM: number, fractionDigits: FractionDigits): Quantity;
  getSpeed(speedMps: number): Quantity;
  getByteSize(byteCount: number): Quantity;
  /** `19:59` or `1:02:03`. */
  formatStopwatch(durationMs: number): string;
  /** `4 min` or `1 h 20 min`, rounded up. */
  formatDuration(durationMs: number): string;
  formatTime(epochMs: number): string;
  /** Includes the year unless it is the current one. */
  formatDate(epochMs: number): string;
  /** `Today, 08:10`, `Yesterday, 08:10` or `7 Jan, 08:10`. */
  formatDateTime(epochMs: number): string;
  /** `just now`, `2 min ago` or `3 h ago`; from a day on, in days. */
  formatTimeAgo(epochMs: number): string;
}

export interface FormatterOptions {
  locale: string;
  units: UnitSystem;
  t: TFunction<'common'>;
  clock: Pick<Clock, 'now'>;
}

function isSameDay(first: Date, second: Date): boolean {
  return first.toDateString() === second.toDateString();
}

function formatQuantity({ value, unit }: Quantity): string {
  return `${value}\u00a0${unit}`;
}

function formatStopwatch(durationMs: number): string {
  const totalSeconds = Math.max(0, Math.floor(durationMs / 1000));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60);
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return hours > 0
    ? `${hours}:${minutes.padStart(2, '0')}:${seconds}`
    : `${minutes}:${seconds}`;
}

export function createFormatters({
  locale,
  units,
  t,
  clock,
}: FormatterOptions): Formatters {
  const unit = UNITS[units];
  // Constructing an Intl object is slow in Hermes, so each is built once.
  const numberFormats = [0, 1, 2].map(
    digits =>
      new Intl.NumberFormat(locale, {
        minimumFractionDigits: digits,
        maximumFractionDigits: digits,
      }),
  );
  const timeFormat = new Intl.DateTimeFormat(locale, {
    hour: 'numeric',
    minute: '2-digit',
  });
  const dayFormat = new Intl.DateTimeFormat(locale, {
    day: 'numeric',
    month: 'short',
  });
  const dayAndYearFormat = new Intl.DateTimeFormat(locale, {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
  });

  function formatNumber(
    value: number,
    fractionDigits: FractionDigits = 0,
  ): string {
    return numberFormats[fractionDigits].format(value);
  }

  function getLongDistance(
    distanceM: number,
    fractionDigits: FractionDigits,
  ): Quantity {
    return {
      value: formatNumber(distanceM / unit.longM, fractionDigits),
      unit: unit.long,
    };
  }

  function getByteSize(byteCount: number): Quantity {
    const [size, sizeUnit] =
      byteCount < 1e9 ? [byteCount / 1e6, 'MB'] : [byteCount / 1e9, 'GB'];
    return {
      value: formatNumber(size, size > 0 && size < 10 ? 1 : 0),
      unit: sizeUnit,
    };
  }

  function formatDate(epochMs: number): string {
    const isCurrentYear =
      new Date(epochMs).getFullYear() === new Date(clock.now()).getFullYear();
    return (isCurrentYear ? dayFormat : dayAndYearFormat).format(epochMs);
  }

  function formatDay(epochMs: number): string {
    const today = new Date(clock.now());
    const yesterday = new Date(
      today.getFullYear(),
      today.getMonth(),
      today.getDate() - 1,
    );
    if (isSameDay(new Date(epochMs), today)) {
      return t('time.today');
    }
    return isSameDay(new Date(epochMs), yesterday)
      ? t('time.yesterday')
      : formatDate(epochMs);
  }

  return {
    formatNumber,
    formatQuantity,
    formatStopwatch,
    formatDate,
    getLongDistance,
    getByteSize,
    // The epsilon keeps 0.29 * 100 = 28.999… from rounding down to 28.
    formatPercent: fraction =>
      t('percent', { value: Math.floor(fraction * 100 + 1e-9) }),
    formatDistance(distanceM) {
      const shortDistance = Math.round(distanceM / unit.shortM);
      if (shortDistance < 1000) {
        return formatQuantity({
          value: formatNumber(shortDistance),
          unit: unit.short,
        });
      }
      return formatQuantity(
        getLongDistance(distanceM, distanceM < 100 * unit.longM ? 1 : 0),
      );
    },
    formatBytes: byteCount => formatQuantity(getByteSize(byteCount)),
    getSpeed: speedMps => ({
      value: formatNumber((speedMps * 3600) / unit.longM),
      unit: unit.speed,
    }),
    formatDuration(durationMs) {
      const totalMinutes = Math.max(1, Math.ceil(durationMs / MINUTE_MS));
      const hours = Math.floor(totalMinutes / 60);
      const minutes = totalMinutes % 60;
      return hours > 0
        ? t('time.hoursAndMinutes', { hours, minutes })
        : t('time.minutes', { minutes });
    },
    formatTime: epochMs => timeFormat.format(epochMs),
    formatDateTime: epochMs =>
      `${formatDay(epochMs)}, ${timeFormat.format(epochMs)}`,
    formatTimeAgo(epochMs) {
      const ageMs = clock.now() - epochMs;
      const hours = Math.floor(ageMs / HOUR_MS);
      if (ageMs < MINUTE_MS) {
        return t('time.justNow');
      }
      if (hours < 1) {
        return t('time.minutesAgo', { minutes: Math.floor(ageMs / MINUTE_MS) });
      }
      return hours < 24
        ? t('time.hoursAgo', { hours })
        : t('time.daysAgo', { count: Math.floor(hours / 24) });
    },
  };
}
