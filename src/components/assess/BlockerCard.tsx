import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { Blocker } from '../../services/recording/readiness';
import { spacing } from '../../theme';
import { Button, Card, ToneIcon, Typography } from '../common';
import { useBlockerContent } from './useBlockerContent';

/** Says what prevents recording, and leads to the remedy. */
export function BlockerCard({ blocker }: { blocker: Blocker }): ReactElement {
  const { icon, title, message, action } = useBlockerContent(blocker);
  useAnnouncement(title);
  return (
    <Card style={styles.card}>
      <ToneIcon name={icon} tone="error" size={48} />
      <Typography role="heading" variant="heading" align="center">
        {title}
      </Typography>
      <Typography color="onSurfaceVariant" align="center">
        {message}
      </Typography>
      {action && <Button size="small" style={styles.action} {...action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: 6, padding: spacing.lg },
  action: { alignSelf: 'stretch', marginTop: 6 },
});
