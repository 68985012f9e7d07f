import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';
import { useLayout } from '../../hooks/useLayout';
import { useMountAngle } from '../../hooks/useMountAngle';
import { usePlatformViews, useUserServices } from '../../hooks/useServices';
import type { LocationFix } from '../../platform/location/location';
import { darkColors, radii, spacing, ThemeContext, themes } from '../../theme';
import { Button, Icon, Typography, type ButtonProps } from '../common';
import { GpsPill } from './GpsPill';
import { OverlayPill } from './OverlayPill';
import { useStorageRange } from './useStorageRange';

interface MountPreviewProps {
  isActive: boolean;
  fix: LocationFix | null;
  roadName: string | null;
  style?: StyleProp<ViewStyle>;
}

/** Stays parallel to the true horizon, and turns green when the phone is level. */
function HorizonLine(): ReactElement | null {
  const angle = useMountAngle();
  return (
    angle && (
      <View
        style={[
          styles.horizon,
          angle.status !== 'level' && styles.tiltedHorizon,
          { transform: [{ rotate: `${-angle.rollDeg}deg` }] },
        ]}
      />
    )
  );
}

function PreviewMessage({
  title,
  message,
  action,
}: {
  title: string;
  message: string;
  action: ButtonProps;
}): ReactElement {
  return (
    <View style={styles.message}>
      <Icon name="camera" size={26} color="onSurfaceVariant" />
      <Typography variant="label" align="center" style={styles.messageTitle}>
        {title}
      </Typography>
      <Typography variant="caption" color="onSurfaceVariant" align="center">
        {message}
      </Typography>
      <Button variant="text" size="small" {...action} />
    </View>
  );
}

function PreviewContent({
  isActive,
  fix,
  roadName,
}: MountPreviewProps): ReactElement | null {
  const { t } = useTranslation(['assess', 'common']);
  const { CameraView } = usePlatformViews();
  const { readiness } = useUserServices();
  const { cameraPermission, locationPermission } = useStore(readiness.store);
  const { isLandscape } = useLayout();
  const range = useStorageRange();
  const [hasFailed, setHasFailed] = useState(false);

  if (cameraPermission === null) {
    return null;
  }
  if (cameraPermission !== 'granted' || locationPermission !== 'granted') {
    return (
      <PreviewMessage
        title={t('preview.permissionTitle')}
        message={t('preview.permissionMessage')}
        action={{
          label: t('preview.allow'),
          onPress: readiness.requestPermissions,
        }}
      />
    );
  }
  if (hasFailed) {
    return (
      <PreviewMessage
        title={t('preview.errorTitle')}
        message={t('preview.errorMessage')}
        action={{
          label: t('common:retry'),
          onPress: () => setHasFailed(false),
        }}
      />
    );
  }
  return (
    <>
      <CameraView
        isActive={isActive}
        onError={() => setHasFailed(true)}
        style={StyleSheet.absoluteFill}
      />
      {isActive && <HorizonLine />}
      {isLandscape && range && (
        <View style={styles.range}>
          <OverlayPill
            label={t('checklist.range', { distance: range.distance })}
          />
        </View>
      )}
      <View style={styles.pills}>
        <GpsPill fix={fix} />
        {roadName !== null && <OverlayPill label={roadName} />}
      </View>
    </>
  );
}

/** The camera picture for aligning the mount. It is dark in both themes. */
export function MountPreview(props: MountPreviewProps): ReactElement {
  return (
    <ThemeContext value={themes.dark}>
      <View style={[styles.frame, props.style]}>
        <PreviewContent {...props} />
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: darkColors.surfaceInset,
  },
  horizon: {
    width: '50%',
    height: 3,
    borderRadius: radii.full,
    backgroundColor: darkColors.accent,
    boxShadow: `0 0 3px ${darkColors.scrim}`,
  },
  tiltedHorizon: { backgroundColor: darkColors.warning },
  range: { position: 'absolute', top: 10, left: 10 },
  pills: {
    position: 'absolute',
    left: 10,
    right: 10,
    bottom: 10,
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    gap: 6,
  },
  message: {
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
  },
  messageTitle: { marginTop: spacing.sm },
});
