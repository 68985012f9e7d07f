import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme';
import { RoundButton } from './RoundButton';
import { Typography } from './Typography';

interface NavigationBarProps {
  title: string;
  /** A RoundButton at the right edge. */
  action?: ReactNode;
}

export function NavigationBar({
  title,
  action,
}: NavigationBarProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.bar}>
      <RoundButton
        icon="chevron-left"
        label={t('back')}
        onPress={() => navigation.goBack()}
      />
      <Typography
        role="heading"
        variant="heading"
        align="center"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={styles.title}
      >
        {title}
      </Typography>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: 10,
  },
  title: { flex: 1 },
  action: { minWidth: sizes.target },
});
