import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useFormatters } from '../../hooks/useFormatters';
import { useUserServices } from '../../hooks/useServices';
import { spacing } from '../../theme';
import { Button, Typography } from '../common';

/** After "Wait" only the way to change that answer remains. */
export function MeteredWifiQuestion({
  isDeclined,
}: {
  isDeclined: boolean;
}): ReactElement {
  const { t } = useTranslation('uploads');
  const { formatBytes } = useFormatters();
  const { uploadGate, uploadQueue } = useUserServices();
  const remainingByteCount = useStore(
    uploadQueue.store,
    state => state.remainingByteCount,
  );
  const sendButton = (
    <Button
      variant={isDeclined ? 'text' : 'primary'}
      size="small"
      label={t('metered.send')}
      onPress={() => uploadGate.setMeteredWifiAllowed(true)}
      style={isDeclined ? styles.link : styles.answer}
    />
  );
  if (isDeclined) {
    return sendButton;
  }
  return (
    <>
      <Typography variant="caption" color="onSurfaceVariant">
        {t('metered.question', { size: formatBytes(remainingByteCount) })}
      </Typography>
      <View style={styles.answers}>
        <Button
          variant="secondary"
          size="small"
          label={t('metered.wait')}
          onPress={() => uploadGate.setMeteredWifiAllowed(false)}
          style={styles.answer}
        />
        {sendButton}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  answers: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  answer: { flexGrow: 1 },
  link: {
    alignSelf: 'flex-start',
    marginLeft: 20,
    marginTop: -20,
    marginBottom: -spacing.md,
  },
});
