import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppServices } from '../../hooks/useServices';
import {
  computeCoverage,
  isCoverageIncomplete,
} from '../../services/inspections/localInspection';
import type { RecordingSnapshot } from '../../services/recording/recordingState';
import { OverlayPill } from './OverlayPill';
import { useStorageRange } from './useStorageRange';

/** Problems that do not stop the recording yet. */
export function RecordingWarnings({
  recording,
}: {
  recording: RecordingSnapshot;
}): ReactElement {
  const { t } = useTranslation(['assess', 'uploads']);
  const { formatPercent } = useFormatters();
  const { isPluggedIn, level } = useStore(
    useAppServices().platform.power.battery,
  );
  const range = useStorageRange();
  // The announcements leave out the figures, so that they are not repeated as those change.
  useAnnouncement(isPluggedIn ? null : t('chargerDisconnected'));
  useAnnouncement(range?.isLow ? t('lowStorage') : null);
  return (
    <View style={styles.warnings}>
      {!isPluggedIn && (
        <OverlayPill
          icon="plug-circle-exclamation"
          iconColor="warning"
          label={
            level === null
              ? t('chargerDisconnected')
              : t('chargerDisconnectedAt', { level: formatPercent(level) })
          }
        />
      )}
      {range?.isLow && (
        <OverlayPill
          icon="hard-drive"
          iconColor="warning"
          label={t('lowStorageAt', { distance: range.distance })}
        />
      )}
      {isCoverageIncomplete(recording) && (
        <OverlayPill
          icon="images"
          iconColor="warning"
          label={t('uploads:coverage', {
            percent: formatPercent(computeCoverage(recording)),
          })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  warnings: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
