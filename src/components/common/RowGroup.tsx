import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Card } from './Card';
import { Typography } from './Typography';

interface RowGroupProps {
  title: string;
  note?: string;
  children: ReactNode;
}

/** A titled card of inset rows. */
export function RowGroup({
  title,
  note,
  children,
}: RowGroupProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Typography role="heading" variant="label">
          {title}
        </Typography>
        {note !== undefined && (
          <Typography variant="caption" color="onSurfaceVariant">
            {note}
          </Typography>
        )}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.sm, gap: 6 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
});
