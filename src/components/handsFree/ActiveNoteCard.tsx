import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useUserServices } from '../../hooks/useServices';
import { VOICE_NOTE_DURATION_MS } from '../../services/transcription/dictation';
import { createStyleHook, sizes, spacing } from '../../theme';
import { Card, Icon, RoundButton, Typography } from '../common';
import { Countdown } from './Countdown';

const COMPACT_WORD_COUNT = 5;

/** The running voice note. `isCompact` shows only the last words, on one line. */
export function ActiveNoteCard({
  isCompact = false,
}: {
  isCompact?: boolean;
}): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation('handsFree');
  const { dictation } = useUserServices();
  const note = useStore(dictation.store, state => state.note);
  if (!note) {
    return null;
  }
  const text = isCompact
    ? note.partialText.split(' ').slice(-COMPACT_WORD_COUNT).join(' ')
    : note.partialText;
  return (
    <Card style={styles.card}>
      <View style={styles.body}>
        <View style={styles.heading}>
          <Icon name="microphone" size={13} color="accent" />
          <Typography variant="captionStrong" color="accent">
            {t(`note.${note.mode}`)}
          </Typography>
        </View>
        <Typography
          color={text ? 'onSurface' : 'onSurfaceVariant'}
          ellipsizeMode="head"
          numberOfLines={isCompact ? 1 : undefined}
        >
          {text || t(`note.${note.mode}Hint`)}
        </Typography>
        <Countdown
          endsAtMs={note.endsAtMs}
          durationMs={VOICE_NOTE_DURATION_MS}
        />
      </View>
      <RoundButton
        variant="primary"
        icon="stop"
        label={t('note.stop')}
        onPress={dictation.stop}
        style={isCompact && styles.drivingButton}
      />
    </Card>
  );
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    card: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingLeft: spacing.lg,
      paddingVertical: spacing.sm,
      borderColor: colors.accent,
    },
    body: { flex: 1, gap: 2 },
    heading: { flexDirection: 'row', alignItems: 'center', gap: 6 },
    drivingButton: { width: sizes.drivingTarget, height: sizes.drivingTarget },
  }),
);
