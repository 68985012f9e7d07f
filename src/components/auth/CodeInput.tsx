import { SIGN_IN_CODE_LENGTH } from '@kerbline/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { createStyleHook, radii, spacing } from '../../theme';
import { Field, Typography } from '../common';

interface CodeInputProps {
  code: string;
  error?: string;
  onChange(code: string): void;
}

/** One transparent input over the digit cells, so that pasting and autofill work as in any text field. */
export function CodeInput({
  code,
  error,
  onChange,
}: CodeInputProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('auth');
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field error={error}>
      <View>
        <View aria-hidden style={styles.cells}>
          {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.cell,
                error !== undefined && styles.invalid,
                isFocused && index === code.length && styles.active,
              ]}
            >
              <Typography variant="title">{code[index]}</Typography>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={t('code')}
          autoFocus
          autoComplete="one-time-code"
          inputMode="numeric"
          selectionColor="transparent"
          value={code}
          onChangeText={text =>
            onChange(text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH))
          }
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Field>
  );
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    cells: { flexDirection: 'row', gap: spacing.sm },
    cell: {
      flex: 1,
      height: 60,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.inset,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
    },
    active: { borderWidth: 2, borderColor: colors.accent },
    invalid: { borderColor: colors.error },
    // iOS delivers no touches to a view whose opacity is under 0.01.
    input: { opacity: 0.02, color: 'transparent' },
  }),
);
