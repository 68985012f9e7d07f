import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme';
import { Typography } from '../../common';

interface SummarySectionProps {
  title: string;
  footnote?: string;
  children: ReactNode;
}

export function SummarySection({
  title,
  footnote,
  children,
}: SummarySectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <Typography role="heading" variant="label">
        {title}
      </Typography>
      {children}
      {footnote !== undefined && (
        <Typography variant="caption" color="onSurfaceVariant">
          {footnote}
        </Typography>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 6, marginTop: spacing.xs },
});
