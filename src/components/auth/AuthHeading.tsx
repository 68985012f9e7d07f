import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { spacing } from '../../theme';
import { Logo, Typography } from '../common';

interface AuthHeadingProps {
  title: string;
  children: ReactNode;
}

export function AuthHeading({
  title,
  children,
}: AuthHeadingProps): ReactElement {
  const { isNarrow } = useLayout();
  return (
    <View style={[styles.heading, !isNarrow && styles.topMargin]}>
      <Logo size={isNarrow ? 56 : 76} />
      <Typography role="heading" variant="title" align="center">
        {title}
      </Typography>
      <Typography color="onSurfaceVariant" align="center">
        {children}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.lg,
  },
  topMargin: { marginTop: 52 },
});
