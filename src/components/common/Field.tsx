import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { spacing } from '../../theme';
import { Icon } from './Icon';
import { Typography } from './Typography';

interface FieldProps {
  label?: string;
  /** Shown opposite the label, for example a character count. */
  note?: string;
  error?: string;
  children: ReactNode;
}

/** A form control with its label above and its error below. */
export function Field({
  label,
  note,
  error,
  children,
}: FieldProps): ReactElement {
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      {label !== undefined && (
        <View style={styles.line}>
          <Typography
            variant="captionStrong"
            color="onSurfaceVariant"
            style={styles.text}
          >
            {label}
          </Typography>
          {note !== undefined && (
            <Typography variant="caption" color="onSurfaceVariant">
              {note}
            </Typography>
          )}
        </View>
      )}
      {children}
      {error !== undefined && (
        <View style={styles.line}>
          <Icon name="circle-exclamation" size={13} color="error" />
          <Typography
            role="alert"
            variant="caption"
            color="error"
            style={styles.text}
          >
            {error}
          </Typography>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  line: { flexDirection: 'row', alignItems: 'baseline', gap: 6 },
  text: { flex: 1 },
});
