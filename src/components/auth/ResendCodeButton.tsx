import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useFormatters } from '../../hooks/useFormatters';
import { useRequestCode, useSignInErrorMessage } from '../../hooks/useSignIn';
import { sizes } from '../../theme';
import { Button, Field, showToast, Typography } from '../common';

const RESEND_DELAY_MS = 30_000;

interface ResendCodeButtonProps {
  email: string;
  onSent(): void;
}

export function ResendCodeButton({
  email,
  onSent,
}: ResendCodeButtonProps): ReactElement {
  const { t } = useTranslation('auth');
  const { formatStopwatch } = useFormatters();
  const nowMs = useCurrentTime(1000);
  const [sentAtMs, setSentAtMs] = useState(nowMs);
  const requestCode = useRequestCode();
  const error = useSignInErrorMessage(requestCode.error);
  const remainingMs = sentAtMs + RESEND_DELAY_MS - nowMs;

  function handleSent(): void {
    setSentAtMs(nowMs);
    showToast('success', t('resent'));
    onSent();
  }

  if (remainingMs >= 1000) {
    return (
      <View style={styles.countdown}>
        <Typography variant="caption" color="onSurfaceVariant" align="center">
          {t('resendIn', { time: formatStopwatch(remainingMs) })}
        </Typography>
      </View>
    );
  }
  return (
    <Field error={error}>
      <Button
        variant="text"
        size="small"
        label={t('resend')}
        isLoading={requestCode.isPending}
        onPress={() => requestCode.mutate(email, { onSuccess: handleSent })}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  countdown: { minHeight: sizes.target, justifyContent: 'center' },
});
