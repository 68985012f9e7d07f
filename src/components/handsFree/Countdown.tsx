import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme';
import { ProgressBar, Typography } from '../common';

const REFRESH_INTERVAL_MS = 250;

interface CountdownProps {
  endsAtMs: number;
  durationMs: number;
}

export function Countdown({
  endsAtMs,
  durationMs,
}: CountdownProps): ReactElement {
  const { t } = useTranslation('handsFree');
  const { formatStopwatch } = useFormatters();
  const remainingMs = Math.min(
    durationMs,
    endsAtMs - useCurrentTime(REFRESH_INTERVAL_MS),
  );
  return (
    <View style={styles.countdown}>
      <ProgressBar
        label={t('note.timeLeft')}
        fraction={remainingMs / durationMs}
        style={styles.bar}
      />
      <Typography
        variant="captionStrong"
        color="onSurfaceVariant"
        align="right"
        style={styles.time}
      >
        {formatStopwatch(Math.ceil(remainingMs / 1000) * 1000)}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  bar: { flex: 1 },
  time: { minWidth: spacing.xxl },
});
