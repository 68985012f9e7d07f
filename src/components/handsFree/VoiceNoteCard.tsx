import type { VoiceNote } from '@kerbline/contract';
import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { useUserServices } from '../../hooks/useServices';
import { spacing } from '../../theme';
import { Card, RoundButton, showToast, Typography } from '../common';

interface VoiceNoteCardProps {
  voiceNote: VoiceNote;
  onRemove?(): void;
}

/** A recorded note: its transcription state and playback. */
export function VoiceNoteCard({
  voiceNote: { key, durationMs, transcription },
  onRemove,
}: VoiceNoteCardProps): ReactElement {
  const { t } = useTranslation('handsFree', { keyPrefix: 'note' });
  const { formatStopwatch } = useFormatters();
  const { context, workOrders } = useUserServices();
  const {
    mutate: startPlayback,
    isPending: isPlaying,
    variables: playback,
  } = useMutation({
    async mutationFn({ signal }: AbortController) {
      const uri = await workOrders.getMediaUri(key);
      if (uri === null) {
        throw new Error(`voice note ${key} has not been uploaded`);
      }
      await context.platform.audioPlayer.play(uri, signal);
    },
    onError: () => showToast('error', t('playFailed')),
  });
  useEffect(() => () => playback?.abort(), [playback]);

  return (
    <Card style={styles.card}>
      <RoundButton
        variant="primary"
        icon={isPlaying ? 'stop' : 'play'}
        label={isPlaying ? t('stopPlayback') : t('play')}
        onPress={() =>
          isPlaying ? playback.abort() : startPlayback(new AbortController())
        }
      />
      <View style={styles.texts}>
        <Typography variant="label">{t(transcription)}</Typography>
        <Typography variant="caption" color="onSurfaceVariant">
          {t(`details.${transcription}`, {
            duration: formatStopwatch(durationMs),
          })}
        </Typography>
      </View>
      {onRemove && (
        <RoundButton icon="trash-can" label={t('remove')} onPress={onRemove} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
