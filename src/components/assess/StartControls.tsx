import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUserServices } from '../../hooks/useServices';
import { spacing } from '../../theme';
import { Button, showToast } from '../common';

interface StartControlsProps {
  name: string;
  isBlocked: boolean;
  /** An interrupted recording is resumed or finished before a new one starts. */
  interruptedId?: string;
}

function FinishButton({
  inspectionId,
}: {
  inspectionId: string;
}): ReactElement {
  const { t } = useTranslation('assess');
  const { recorder } = useUserServices();
  const navigation = useNavigation();
  const finish = useMutation({
    async mutationFn() {
      if ((await recorder.finishInterrupted(inspectionId)) === 'queued') {
        navigation.navigate('Main', { screen: 'Uploads' });
      }
    },
  });
  return (
    <Button
      variant="secondary"
      label={t('interrupted.finish')}
      isLoading={finish.isPending}
      onPress={finish.mutate}
      style={styles.button}
    />
  );
}

export function StartControls({
  name,
  isBlocked,
  interruptedId,
}: StartControlsProps): ReactElement {
  const { t } = useTranslation('assess');
  const { recorder } = useUserServices();
  const start = useMutation({
    mutationFn: () =>
      interruptedId
        ? recorder.resumeInterrupted(interruptedId)
        : recorder.start(name),
    onError: () => showToast('error', t('startFailed')),
  });
  return (
    <View style={styles.controls}>
      {interruptedId !== undefined && (
        <FinishButton inspectionId={interruptedId} />
      )}
      <Button
        icon="play"
        label={interruptedId ? t('resume') : t('start')}
        isDisabled={isBlocked}
        isLoading={start.isPending}
        onPress={start.mutate}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
