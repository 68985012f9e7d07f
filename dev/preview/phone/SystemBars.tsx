import { FontAwesome6 } from '@react-native-vector-icons/fontawesome6/static';
import { useEffect, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import type { BrowserPhone } from './BrowserPhone';

const TIME_REFRESH_INTERVAL_MS = 5000;
const CONNECTION_ICONS = {
  wifi: ['signal', 'wifi'],
  cellular: ['signal'],
  none: ['plane'],
} as const;
const BATTERY_ICONS = [
  'battery-empty',
  'battery-quarter',
  'battery-half',
  'battery-three-quarters',
  'battery-full',
] as const;

/** The status bar and the home indicator, which the operating system draws on a phone. */
export function SystemBars({ phone }: { phone: BrowserPhone }): ReactElement {
  const { clock, platform } = phone;
  const [topInset, , bottomInset] = useStore(phone.display).insets;
  const { connection } = useStore(platform.network);
  const { level } = useStore(platform.power.battery);
  const [nowMs, setNowMs] = useState(clock.now);
  useEffect(
    () =>
      clock.setTimeout(() => setNowMs(clock.now()), TIME_REFRESH_INTERVAL_MS),
    [clock, nowMs],
  );
  const icons = [
    ...CONNECTION_ICONS[connection],
    BATTERY_ICONS[Math.round((level ?? 1) * (BATTERY_ICONS.length - 1))],
  ];
  return (
    <div aria-hidden>
      {topInset > 0 && (
        <div className="status-bar" style={{ height: topInset }}>
          <time>
            {new Date(nowMs).toLocaleTimeString('en-GB', {
              timeStyle: 'short',
            })}
          </time>
          {icons.map(name => (
            <FontAwesome6
              key={name}
              name={name}
              iconStyle="solid"
              size={14}
              color="white"
            />
          ))}
        </div>
      )}
      {bottomInset > 0 && <div className="home-indicator" />}
    </div>
  );
}
