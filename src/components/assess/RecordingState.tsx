import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormatters } from '../../hooks/useFormatters';
import type {
  RecordingSnapshot,
  RecordingStatus,
} from '../../services/recording/recordingState';
import {
  createStyleHook,
  radii,
  spacing,
  useTheme,
  type ColorName,
} from '../../theme';
import { Icon, Typography, type IconName } from '../common';
import { GpsPill } from './GpsPill';

type PanelStatus = Exclude<RecordingStatus, 'recording'>;

const NEUTRAL = { fill: 'overlay', text: 'onFill' } as const;
const WARNING = { fill: 'warning', text: 'background' } as const;

const PANELS: Record<
  PanelStatus,
  { icon: IconName; fill: ColorName; text: ColorName }
> = {
  starting: { ...NEUTRAL, icon: 'hourglass-half' },
  paused: { ...NEUTRAL, icon: 'circle-pause' },
  interrupted: { ...NEUTRAL, icon: 'circle-pause' },
  stopping: { ...NEUTRAL, icon: 'floppy-disk' },
  waitingForGps: { ...WARNING, icon: 'satellite-dish' },
  tooFast: { ...WARNING, icon: 'gauge-high' },
  cameraStopped: { fill: 'danger', text: 'onFill', icon: 'video-slash' },
};

/** The one state of the recording, large enough to read from the driver's seat. Expects the dark theme. */
export function RecordingState({
  recording: { status, maxSpeedMps, position },
}: {
  recording: RecordingSnapshot;
}): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('assess');
  const { colors } = useTheme();
  const { formatQuantity, getSpeed } = useFormatters();
  const title =
    status === 'recording' ? t('recording') : t(`states.${status}.title`);
  useAnnouncement(title);

  if (status === 'recording') {
    return (
      <View style={styles.line}>
        <View style={styles.recordingPill}>
          <Icon name="circle" size={11} color="onFill" />
          <Typography
            role="heading"
            variant="heading"
            color="onFill"
            maxFontSizeMultiplier={1.3}
          >
            {title}
          </Typography>
        </View>
        <GpsPill fix={position} />
      </View>
    );
  }
  const { icon, fill, text } = PANELS[status];
  return (
    <View style={[styles.panel, { backgroundColor: colors[fill] }]}>
      <Icon name={icon} size={30} color={text} />
      <View style={styles.texts}>
        <Typography role="heading" variant="title" color={text}>
          {title}
        </Typography>
        <Typography variant="label" color={text} maxFontSizeMultiplier={1.3}>
          {t(`states.${status}.message`, {
            speed: formatQuantity(getSpeed(maxSpeedMps)),
          })}
        </Typography>
      </View>
    </View>
  );
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    line: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      gap: spacing.sm,
    },
    recordingPill: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingVertical: 7,
      borderRadius: radii.full,
      backgroundColor: colors.danger,
    },
    panel: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 14,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
      borderRadius: radii.card,
    },
    texts: { flex: 1 },
  }),
);
