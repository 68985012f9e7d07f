import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUserServices } from '../../hooks/useServices';
import type { RecordingStatus } from '../../services/recording/recordingState';
import { spacing } from '../../theme';
import { Button } from '../common';
import { MarkDamageControls } from '../handsFree/MarkDamageControls';

export const RecordingControls = memo(
  ({ status }: { status: RecordingStatus }): ReactElement => {
    const { t } = useTranslation('assess');
    const { recorder } = useUserServices();
    const isPaused = status === 'paused';
    return (
      <View style={styles.controls}>
        <MarkDamageControls isPrimary={!isPaused} />
        <View style={styles.line}>
          <Button
            variant={isPaused ? 'primary' : 'secondary'}
            size="driving"
            icon={isPaused ? 'play' : 'pause'}
            label={isPaused ? t('resume') : t('pause')}
            isDisabled={status === 'stopping'}
            onPress={() => recorder.setPaused(!isPaused)}
            style={styles.button}
          />
          <Button
            variant="danger"
            size="driving"
            icon="stop"
            label={t('stop')}
            isLoading={status === 'stopping'}
            onPress={recorder.stop}
            style={styles.button}
          />
        </View>
      </View>
    );
  },
);

const styles = StyleSheet.create({
  controls: { gap: 10 },
  line: { flexDirection: 'row', gap: 10 },
  button: { flex: 1, paddingHorizontal: spacing.sm },
});
