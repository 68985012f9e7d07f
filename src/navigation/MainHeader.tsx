import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RoundButton, Typography } from '../components/common';
import { StorageProblemBanner } from '../components/header/StorageProblemBanner';
import { UploadBar } from '../components/uploads/UploadBar';
import { useLayout } from '../hooks/useLayout';
import { spacing } from '../theme';
import type { MainTabRoutes } from '../types/navigation';

/** The header above every tab. In landscape the upload bar shares the title's line. */
export function MainHeader({
  tabName,
}: {
  tabName: keyof MainTabRoutes;
}): ReactElement {
  const { t } = useTranslation(['common', 'settings']);
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { isLandscape } = useLayout();
  return (
    <View
      style={[
        styles.header,
        {
          marginTop: Math.max(insets.top, spacing.xs),
          marginLeft: insets.left,
          marginRight: insets.right,
        },
      ]}
    >
      <View style={styles.titleLine}>
        <Typography role="heading" variant="title">
          {t(`tabs.${tabName}`)}
        </Typography>
        <View style={styles.fill}>{isLandscape && <UploadBar />}</View>
        <RoundButton
          icon="gear"
          label={t('settings:title')}
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
      {!isLandscape && <UploadBar />}
      <StorageProblemBanner />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: 10,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: 10,
  },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
});
