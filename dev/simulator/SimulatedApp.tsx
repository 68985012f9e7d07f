import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { AppRoot } from '../../App';
import type { PlatformViews } from '../../src/platform/platform';
import type { SimulatedPhone } from './SimulatedPhone';

interface SimulatedAppProps {
  phone: SimulatedPhone;
  views: PlatformViews;
}

/** The app's user interface on `phone`; each launch mounts it anew. */
export function SimulatedApp({
  phone,
  views,
}: SimulatedAppProps): ReactElement | null {
  const { services, launchCount } = useStore(phone.appStore);
  return (
    services && <AppRoot key={launchCount} services={services} views={views} />
  );
}
