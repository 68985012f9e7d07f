import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUserServices } from '../../../hooks/useServices';
import { createStyleHook, radii, sizes, spacing } from '../../../theme';
import type { PhotoFormRoute } from '../../../types/workOrderRoutes';
import { Field, Icon, showToast, Touchable } from '../../common';
import { ButtonRow } from '../ButtonRow';
import { PhotoButton } from './PhotoButton';

/** The remove button's target takes one quarter of a tile. */
const TILE_SIZE = 2 * sizes.target + spacing.xs;

interface PhotoFieldProps {
  label: string;
  note: string;
  photoKeys: string[];
  maxCount: number;
  /** The screen that receives the camera's `capturedPhotoKey`. */
  routeName: PhotoFormRoute;
  onAdd(key: string): void;
  onRemove(key: string): void;
}

export function PhotoField({
  label,
  note,
  photoKeys,
  maxCount,
  routeName,
  onAdd,
  onRemove,
}: PhotoFieldProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('workOrders');
  const navigation = useNavigation();
  const { workOrders, context } = useUserServices();
  const freeCount = maxCount - photoKeys.length;

  const libraryImport = useMutation({
    async mutationFn() {
      const temporaryPaths =
        await context.platform.photos.pickFromLibrary(freeCount);
      for (const temporaryPath of temporaryPaths.slice(0, freeCount)) {
        onAdd(await workOrders.importAttachment(temporaryPath, 'jpg'));
      }
    },
    onError: () => showToast('error', t('photos.addFailed')),
  });

  const sourceButton = {
    variant: 'secondary',
    size: 'small',
    isDisabled: libraryImport.isPending,
  } as const;

  return (
    <Field label={label} note={note}>
      {photoKeys.length > 0 && (
        <View style={styles.tiles}>
          {photoKeys.map((key, index) => (
            <View key={key}>
              <PhotoButton
                isThumbnail
                mediaKeys={photoKeys}
                index={index}
                style={styles.tile}
              />
              <Touchable
                aria-label={t('photos.remove', { number: index + 1 })}
                onPress={() => onRemove(key)}
                style={styles.remove}
              >
                <View style={styles.removeIcon}>
                  <Icon name="xmark" size={13} color="onFill" />
                </View>
              </Touchable>
            </View>
          ))}
        </View>
      )}
      {freeCount > 0 && (
        <ButtonRow
          buttons={[
            {
              ...sourceButton,
              icon: 'camera',
              label: t('photos.take'),
              onPress: () =>
                navigation.navigate('WorkOrderCamera', { returnTo: routeName }),
            },
            {
              ...sourceButton,
              icon: 'images',
              label: t('photos.pick'),
              onPress: () => libraryImport.mutate(),
            },
          ]}
        />
      )}
    </Field>
  );
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    tile: { width: TILE_SIZE, height: TILE_SIZE, borderRadius: radii.inset },
    remove: {
      position: 'absolute',
      top: 0,
      right: 0,
      width: sizes.target,
      height: sizes.target,
      alignItems: 'flex-end',
      padding: spacing.xs,
    },
    removeIcon: {
      width: 28,
      height: 28,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.full,
      backgroundColor: colors.overlay,
    },
  }),
);
