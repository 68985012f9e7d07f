import { createStore } from 'zustand/vanilla';
import { createI18n } from './createI18n';
import { createFormatters } from './formatters';

const NOW_MS = new Date(2027, 0, 9, 12, 0).getTime();

function buildFormatters(locale = 'en-GB', units = 'metric') {
  const { t } = createI18n(
    createStore(() => ({ language: 'system' })),
    [locale],
  );
  return createFormatters({ locale, units, t, clock: { now: () => NOW_MS } });
}

test.each([
  [120, 'en-GB', 'metric', '120\u00a0m'],
  [999.6, 'en-GB', 'metric', '1.0\u00a0km'],
  [7400, 'de-DE', 'metric', '7,4\u00a0km'],
  [120_000, 'en-GB', 'metric', '120\u00a0km'],
  [120, 'en-US', 'imperial', '394\u00a0ft'],
  [7400, 'en-US', 'imperial', '4.6\u00a0mi'],
])('formats %d m for %s in %s units', (distanceM, locale, units, expected) => {
  expect(buildFormatters(locale, units).formatDistance(distanceM)).toBe(
    expected,
  );
});

test('converts a speed to miles per hour', () => {
  expect(buildFormatters('en-US', 'imperial').getSpeed(13.41)).toEqual({
    value: '30',
    unit: 'mph',
  });
});

test.each([
  [0.29, '29%'],
  [0.999, '99%'],
  [1, '100%'],
])('rounds the fraction %d down to %s', (fraction, expected) => {
  expect(buildFormatters().formatPercent(fraction)).toBe(expected);
});

test.each([
  [0, '0\u00a0MB'],
  [350e6, '350\u00a0MB'],
  [1.24e9, '1.2\u00a0GB'],
])('formats %d bytes', (byteCount, expected) => {
  expect(buildFormatters().formatBytes(byteCount)).toBe(expected);
});

test.each([
  [24_000, '0:24'],
  [3_723_000, '1:02:03'],
])('formats %d ms as a stopwatch', (durationMs, expected) => {
  expect(buildFormatters().formatStopwatch(durationMs)).toBe(expected);
});

test.each([
  [new Date(2027, 0, 9, 10, 42), 'Today, 10:42'],
  [new Date(2027, 0, 8, 23, 59), 'Yesterday, 23:59'],
  [new Date(2027, 0, 7, 10, 42), '7 Jan, 10:42'],
  [new Date(2026, 11, 7, 10, 42), '7 Dec 2026, 10:42'],
])('formats %s as %s', (date, expected) => {
  expect(buildFormatters().formatDateTime(date.getTime())).toBe(expected);
});

test.each([
  [30_000, 'just now'],
  [120_000, '2 min ago'],
  [7_200_000, '2 h ago'],
  [86_400_000, '1 day ago'],
])('formats an age of %d ms as %s', (ageMs, expected) => {
  expect(buildFormatters().formatTimeAgo(NOW_MS - ageMs)).toBe(expected);
});
