import { StackActions, useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import {
  Button,
  NavigationBar,
  Screen,
  showToast,
  StateMessage,
} from '../../../components/common';
import { useLayout } from '../../../hooks/useLayout';
import { usePermission } from '../../../hooks/usePermission';
import { usePlatformViews, useUserServices } from '../../../hooks/useServices';
import type { Camera } from '../../../platform/camera/camera';
import { darkColors, radii, spacing } from '../../../theme';
import type { RootScreenProps } from '../../../types/navigation';

export function WorkOrderCameraScreen({
  navigation,
  route,
}: RootScreenProps<'WorkOrderCamera'>): ReactElement {
  const { t } = useTranslation(['workOrders', 'common']);
  const { CameraView } = usePlatformViews();
  const { workOrders, context } = useUserServices();
  const { lifecycle, permissions, photos } = context.platform;
  const isForeground = useStore(lifecycle, state => state.isForeground);
  const insets = useSafeAreaInsets();
  const { isLandscape } = useLayout();
  const isFocused = useIsFocused();
  const { status, request } = usePermission('camera');
  const [isRequestAnswered, setIsRequestAnswered] = useState(false);
  const [camera, setCamera] = useState<Camera | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const header = <NavigationBar title={t('camera.title')} />;

  useEffect(() => {
    void request().then(() => setIsRequestAnswered(true));
  }, [request]);

  const capture = useMutation({
    async mutationFn(activeCamera: Camera) {
      const temporaryPath = await photos.stripMetadata(
        await activeCamera.takePhoto(),
      );
      return workOrders.importAttachment(temporaryPath, 'jpg');
    },
    onError: () => showToast('error', t('photos.addFailed')),
  });

  function takePhoto(): void {
    if (camera) {
      capture.mutate(camera, {
        onSuccess: capturedPhotoKey =>
          navigation.dispatch(
            StackActions.popTo(
              route.params.returnTo,
              { capturedPhotoKey },
              { merge: true },
            ),
          ),
      });
    }
  }

  if (isRequestAnswered && status !== 'granted') {
    return (
      <Screen header={header}>
        <StateMessage
          icon="camera"
          tone="warning"
          title={t('camera.denied.title')}
          message={t('camera.denied.message')}
          action={{
            label: t('common:openSettings'),
            onPress: () => permissions.openSettings(),
          }}
        />
      </Screen>
    );
  }
  if (hasFailed) {
    return (
      <Screen header={header}>
        <StateMessage
          icon="camera"
          tone="error"
          title={t('camera.failed.title')}
          message={t('camera.failed.message')}
          action={{
            label: t('common:retry'),
            onPress: () => setHasFailed(false),
          }}
        />
      </Screen>
    );
  }
  return (
    <Screen isScrollable={false} header={header}>
      <View
        style={[
          styles.layout,
          isLandscape && styles.landscapeLayout,
          { paddingBottom: Math.max(insets.bottom, spacing.lg) },
        ]}
      >
        <View style={styles.viewfinder}>
          {status === 'granted' && (
            <CameraView
              isActive={isFocused && isForeground}
              onCameraChange={setCamera}
              onError={() => setHasFailed(true)}
              style={StyleSheet.absoluteFill}
            />
          )}
        </View>
        <Button
          icon="camera"
          label={t('camera.capture')}
          isDisabled={!camera}
          isLoading={capture.isPending}
          onPress={takePhoto}
          style={isLandscape && styles.landscapeButton}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1, gap: spacing.md, paddingHorizontal: spacing.lg },
  landscapeLayout: { flexDirection: 'row' },
  landscapeButton: { alignSelf: 'center', paddingHorizontal: spacing.xl },
  viewfinder: {
    flex: 1,
    borderRadius: radii.card,
    overflow: 'hidden',
    backgroundColor: darkColors.surface,
  },
});
