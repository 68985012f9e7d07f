import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { createStyleHook, radii, spacing, type ToneName } from '../../theme';
import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import type { IconName } from './Icon';
import { ToneIcon } from './ToneIcon';
import { Typography } from './Typography';

interface DialogProps {
  isVisible: boolean;
  icon: IconName;
  tone?: ToneName;
  title: string;
  message: string;
  /** Shown above the cancel button, most likely first. */
  actions: ButtonProps[];
  buttonSize?: ButtonProps['size'];
  cancelLabel?: string;
  onCancel(): void;
}

/** Waits while another screen, such as the editor that the Bluetooth button opens, covers its own. */
export function Dialog({
  isVisible,
  icon,
  tone = 'warning',
  title,
  message,
  actions,
  buttonSize,
  cancelLabel,
  onCancel,
}: DialogProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      visible={isVisible && isFocused}
      onRequestClose={onCancel}
    >
      <ScrollView
        style={styles.scrim}
        contentContainerStyle={styles.scrollContent}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        onAccessibilityEscape={onCancel}
      >
        <Card style={styles.dialog}>
          <ToneIcon name={icon} tone={tone} size={56} />
          <Typography role="heading" variant="heading" align="center">
            {title}
          </Typography>
          <Typography color="onSurfaceVariant" align="center">
            {message}
          </Typography>
          <View style={styles.actions}>
            {actions.map(action => (
              <Button key={action.label} size={buttonSize} {...action} />
            ))}
            <Button
              variant="secondary"
              size={buttonSize}
              label={cancelLabel ?? t('cancel')}
              onPress={onCancel}
            />
          </View>
        </Card>
      </ScrollView>
    </Modal>
  );
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    scrim: { backgroundColor: colors.scrim },
    scrollContent: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      padding: spacing.xl,
    },
    dialog: {
      width: '100%',
      maxWidth: 400,
      alignItems: 'center',
      gap: spacing.sm,
      padding: 20,
      borderRadius: radii.sheet,
    },
    actions: { alignSelf: 'stretch', gap: spacing.sm, marginTop: spacing.md },
  }),
);
