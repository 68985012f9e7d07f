import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Button, type ButtonProps } from '../common';

/** Buttons that share a line, and stack when their labels do not fit. `false` entries are left out. */
export function ButtonRow({
  buttons,
}: {
  buttons: (ButtonProps | false)[];
}): ReactElement {
  return (
    <View style={styles.row}>
      {buttons.map(
        (button, index) =>
          button && <Button key={index} {...button} style={styles.button} />,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, maxWidth: '100%' },
});
