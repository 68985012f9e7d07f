import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import {
  Icon,
  Touchable,
  Typography,
  type IconName,
} from '../components/common';
import { useLayout } from '../hooks/useLayout';
import { createStyleHook, radii, sizes, spacing } from '../theme';
import type { MainTabRoutes } from '../types/navigation';

const TAB_ICONS: Record<keyof MainTabRoutes, IconName> = {
  Assess: 'road',
  Uploads: 'cloud-arrow-up',
  WorkOrders: 'clipboard-list',
};

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { isLandscape } = useLayout();
  return (
    <View
      // VoiceOver calls the items tabs only inside the iOS role `tabbar`.
      accessibilityRole={Platform.OS === 'ios' ? 'tabbar' : 'tablist'}
      style={[
        styles.bar,
        { paddingBottom: Math.max(insets.bottom - spacing.sm, 0) },
      ]}
    >
      {state.routes.map((route, index) => {
        const name = route.name as keyof MainTabRoutes;
        const isSelected = index === state.index;
        const color = isSelected ? 'accent' : 'onSurfaceVariant';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={t(`tabs.${name}`)}
            aria-selected={isSelected}
            hasHaptic
            onPress={() => navigation.navigate(name)}
            style={[styles.tab, isLandscape && styles.landscapeTab]}
          >
            <View
              style={[styles.indicator, isSelected && styles.selectedIndicator]}
            >
              <Icon name={TAB_ICONS[name]} size={18} color={color} />
            </View>
            <Typography
              variant="captionStrong"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
            >
              {t(`tabs.${name}`)}
            </Typography>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      borderTopWidth: 1,
      borderTopColor: colors.outline,
      backgroundColor: colors.surface,
    },
    tab: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: 2,
      minHeight: sizes.target,
      paddingVertical: spacing.sm,
    },
    landscapeTab: { flexDirection: 'row', gap: spacing.sm },
    indicator: {
      width: 62,
      height: 32,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.full,
      backgroundColor: colors.surface,
    },
    selectedIndicator: { backgroundColor: colors.accentTint },
  }),
);
