import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { spacing, type ToneName } from '../../theme';
import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { ToneIcon } from './ToneIcon';
import { Typography } from './Typography';

interface StateMessageProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: ToneName;
  action?: ButtonProps;
  style?: StyleProp<ViewStyle>;
}

/** The empty, no-match, offline, blocked and error state of a screen or card. */
export function StateMessage({
  icon,
  title,
  message,
  tone = 'success',
  action,
  style,
}: StateMessageProps): ReactElement {
  return (
    <View style={[styles.container, style]}>
      <ToneIcon name={icon} tone={tone} size={72} />
      <Typography
        role="heading"
        variant="heading"
        align="center"
        style={styles.spaced}
      >
        {title}
      </Typography>
      {message !== undefined && (
        <Typography color="onSurfaceVariant" align="center">
          {message}
        </Typography>
      )}
      {action && (
        <Button
          size="small"
          style={[styles.spaced, styles.action]}
          {...action}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  spaced: { marginTop: spacing.sm },
  action: { maxWidth: '100%', paddingHorizontal: spacing.xl },
});
