import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { RecordingControls } from '../../../components/assess/RecordingControls';
import { RecordingFigures } from '../../../components/assess/RecordingFigures';
import { RecordingViewfinder } from '../../../components/assess/RecordingViewfinder';
import { Dialog, Screen } from '../../../components/common';
import { useBackButton } from '../../../hooks/useBackButton';
import { useLayout } from '../../../hooks/useLayout';
import { useUserServices } from '../../../hooks/useServices';
import { radii, spacing } from '../../../theme';

/** The only screen while a recording runs. */
export function RecordingScreen(): ReactElement | null {
  const { t } = useTranslation('assess');
  const { isLandscape } = useLayout();
  const insets = useSafeAreaInsets();
  const { recorder } = useUserServices();
  const recording = useStore(recorder.store, state => state.recording);
  const [isConfirmingStop, setIsConfirmingStop] = useState(false);
  useBackButton(true, () => setIsConfirmingStop(true));

  if (!recording) {
    return null;
  }
  return (
    <Screen isScrollable={false}>
      <View
        style={[
          styles.layout,
          isLandscape && styles.landscapeLayout,
          { paddingBottom: Math.max(insets.bottom, spacing.md) },
        ]}
      >
        <RecordingViewfinder
          recording={recording}
          style={isLandscape && styles.landscapeViewfinder}
        />
        <View style={[styles.panel, isLandscape && styles.landscapePanel]}>
          <ScrollView alwaysBounceVertical={false}>
            <RecordingFigures recording={recording} />
          </ScrollView>
          <RecordingControls status={recording.status} />
        </View>
      </View>
      <Dialog
        isVisible={isConfirmingStop && recording.status !== 'stopping'}
        icon="circle-stop"
        title={t('confirmStop.title')}
        message={t('confirmStop.message')}
        actions={[
          {
            variant: 'danger',
            label: t('confirmStop.stop'),
            onPress: recorder.stop,
          },
        ]}
        buttonSize="driving"
        cancelLabel={t('confirmStop.cancel')}
        onCancel={() => setIsConfirmingStop(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1 },
  landscapeLayout: { flexDirection: 'row' },
  landscapeViewfinder: {
    marginTop: spacing.md,
    marginLeft: spacing.md,
    borderRadius: radii.card,
  },
  panel: {
    maxHeight: '72%',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
  landscapePanel: { width: 360, maxWidth: '58%', maxHeight: '100%' },
});
