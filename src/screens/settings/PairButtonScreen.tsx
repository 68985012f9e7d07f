import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Banner,
  Button,
  NavigationBar,
  Row,
  RowGroup,
  Screen,
  StateMessage,
  type ButtonProps,
} from '../../components/common';
import { Countdown } from '../../components/handsFree/Countdown';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import {
  PAIRING_TIMEOUT_MS,
  useButtonPairing,
  type PairingState,
} from '../../hooks/useButtonPairing';
import { useAppServices } from '../../hooks/useServices';
import { spacing } from '../../theme';
import type { RootScreenProps } from '../../types/navigation';

const PHASE_APPEARANCES = {
  instructions: { icon: 'circle-dot', tone: 'success' },
  waiting: { icon: 'hand-pointer', tone: 'info' },
  paired: { icon: 'check', tone: 'success' },
  timeout: { icon: 'hourglass-end', tone: 'warning' },
} as const;

export function PairButtonScreen({
  navigation,
}: RootScreenProps<'PairButton'>): ReactElement {
  const { t } = useTranslation(['handsFree', 'common']);
  const { device, hardwareKeys } = useAppServices().platform;
  const { state, startTest, showInstructions } = useButtonPairing();
  const { phase } = state;
  const title = t(`pairing.${phase}Title`);
  useAnnouncement(title);

  const buttonsByPhase: Record<PairingState['phase'], ButtonProps[]> = {
    instructions: [{ label: t('pairing.test'), onPress: startTest }],
    waiting: [
      {
        variant: 'secondary',
        label: t('common:cancel'),
        onPress: showInstructions,
      },
    ],
    paired: [{ label: t('pairing.done'), onPress: navigation.goBack }],
    timeout: [
      { label: t('common:retry'), onPress: startTest },
      {
        variant: 'secondary',
        label: t('pairing.showSteps'),
        onPress: showInstructions,
      },
    ],
  };

  return (
    <Screen
      header={<NavigationBar title={t('pairing.title')} />}
      footer={buttonsByPhase[phase].map(button => (
        <Button key={button.label} {...button} />
      ))}
    >
      <StateMessage
        {...PHASE_APPEARANCES[phase]}
        title={title}
        message={t(`pairing.${phase}Message`)}
        style={styles.message}
      />
      {state.phase === 'waiting' && (
        <Countdown endsAtMs={state.endsAtMs} durationMs={PAIRING_TIMEOUT_MS} />
      )}
      {phase === 'instructions' && (
        <RowGroup title={t('pairing.steps')}>
          <Row icon="1" label={t('pairing.switchOn')} />
          <Row
            icon="2"
            label={t('pairing.connect')}
            onPress={() => hardwareKeys.openBluetoothSettings()}
          />
          <Row icon="3" label={t('pairing.comeBack')} />
        </RowGroup>
      )}
      {device.os === 'ios' &&
        (phase === 'instructions' || phase === 'timeout') && (
          <Banner
            tone="info"
            icon="keyboard"
            title={t('pairing.enterKeyTitle')}
            message={t('pairing.enterKeyMessage')}
          />
        )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  message: { paddingVertical: spacing.sm },
});
