import { CAPTURE_INTERVAL_M } from '@kerbline/contract';
import type { ReactElement } from 'react';
import { ActionButton } from './ActionButton';
import { getSelectedOption, selectOption } from './choices';
import { HandsFreeControls } from './HandsFreeControls';
import { Inbox, TestLogins } from './Inbox';
import { PanelCard, type PhoneProps } from './PanelCard';
import { WebSystemControls } from './WebSystemControls';

const FAST_FORWARD_DISTANCE_M = 200;

export function Panel({ phone }: PhoneProps): ReactElement {
  async function fastForwardDrive(): Promise<void> {
    phone.clock.isPaused = true;
    for (
      let drivenM = 0;
      drivenM < FAST_FORWARD_DISTANCE_M;
      drivenM += CAPTURE_INTERVAL_M
    ) {
      await phone.drive(
        CAPTURE_INTERVAL_M,
        phone.vehicle.speedKmh || undefined,
      );
      await phone.viewfinder.loadCurrentFrame();
    }
    phone.clock.isPaused = false;
    selectOption(phone, 'Speed', getSelectedOption('Speed'));
  }

  return (
    <aside>
      <PanelCard phone={phone} title="Inbox">
        <Inbox phone={phone} />
      </PanelCard>
      <PanelCard phone={phone} title="Test logins">
        <TestLogins />
      </PanelCard>
      <PanelCard
        phone={phone}
        title={
          phone.config.trace ? 'Drive (any speed plays the trace)' : 'Drive'
        }
        choices={['Speed', 'GPS accuracy', 'Tilt']}
      >
        <ActionButton
          label={`Fast-forward ${FAST_FORWARD_DISTANCE_M} m`}
          onRun={fastForwardDrive}
        />
      </PanelCard>
      <PanelCard
        phone={phone}
        title="Phone"
        choices={['Network', 'App', 'Display', 'Free storage', 'Battery']}
      >
        <ActionButton
          label="Press Android’s back button"
          onRun={() => phone.platform.backButton.pressBack()}
        />
      </PanelCard>
      <PanelCard phone={phone} title="Hands-free">
        <HandsFreeControls phone={phone} />
      </PanelCard>
      <PanelCard phone={phone} title="Web system">
        <WebSystemControls phone={phone} />
      </PanelCard>
      <PanelCard
        phone={phone}
        title="System settings"
        choices={[
          'Camera access',
          'Location access',
          'Microphone access',
          'Location services',
        ]}
      />
      <PanelCard phone={phone} title="Faults" choices={['Camera', 'Upload']} />
    </aside>
  );
}
