import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { StartupErrorScreen } from '../../../src/entry/StartupErrorScreen';
import type { PlatformViews } from '../../../src/platform/platform';
import { SimulatedApp } from '../../simulator/SimulatedApp';
import type { BrowserPhone } from './BrowserPhone';
import { SystemBars } from './SystemBars';

interface PhoneScreenProps {
  phone: BrowserPhone;
  views: PlatformViews;
}

export function PhoneScreen({ phone, views }: PhoneScreenProps): ReactElement {
  const startupError = useStore(phone.startupError);
  return (
    <>
      {startupError === null ? (
        <SimulatedApp phone={phone} views={views} />
      ) : (
        <StartupErrorScreen
          device={phone.platform.device}
          errorMessage={startupError}
          onRetry={() => phone.startupError.setState(null)}
        />
      )}
      <SystemBars phone={phone} />
    </>
  );
}
