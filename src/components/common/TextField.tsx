import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import {
  createStyleHook,
  fonts,
  MAX_FONT_SCALE,
  radii,
  spacing,
  textVariants,
  useTheme,
} from '../../theme';
import { Field } from './Field';
import { Icon, type IconName } from './Icon';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  label: string;
  /** Keeps the label for screen readers only, where the placeholder already says it. */
  isLabelHidden?: boolean;
  note?: string;
  error?: string;
  icon?: IconName;
  accessory?: ReactNode;
}

export function TextField({
  label,
  isLabelHidden = false,
  note,
  error,
  icon,
  accessory,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={isLabelHidden ? undefined : label} note={note} error={error}>
      <View
        style={[
          styles.frame,
          inputProps.multiline && styles.multilineFrame,
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
        ]}
      >
        {icon && <Icon name={icon} size={15} color="onSurfaceVariant" />}
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.onSurfaceVariant}
          cursorColor={colors.accent}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multilineInput]}
        />
        {accessory}
      </View>
    </Field>
  );
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    frame: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingLeft: 20,
      paddingRight: spacing.md,
      borderRadius: radii.full,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
    },
    multilineFrame: { borderRadius: radii.card },
    focused: { borderColor: colors.accent },
    invalid: { borderColor: colors.error },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: 50,
      paddingHorizontal: 0,
      paddingVertical: spacing.sm,
      fontFamily: fonts.regular,
      fontSize: textVariants.body.fontSize,
      color: colors.onSurface,
    },
    multilineInput: {
      minHeight: 76,
      maxHeight: 220,
      paddingVertical: spacing.md,
      textAlignVertical: 'top',
    },
  }),
);
