import type { LatLng, WorkOrderContent } from '@kerbline/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../../hooks/useLayout';
import { useRoadName } from '../../../hooks/useRoadName';
import { createStyleHook, radii, spacing } from '../../../theme';
import { Field, Icon, RoundButton, Touchable, Typography } from '../../common';
import { LocationPreview } from '../map/LocationPreview';

const MAP_HEIGHT = 116;

interface LocationFieldProps {
  content: WorkOrderContent;
  isGpsUnavailable: boolean;
  isInvalid: boolean;
  onDragStart(): void;
  onDragEnd(position: LatLng): void;
}

/** Shows the draggable pin, or why there is none. A tap opens the location picker. */
export function LocationField({
  content,
  isGpsUnavailable,
  isInvalid,
  onDragStart,
  onDragEnd,
}: LocationFieldProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('workOrders');
  const { isNarrow } = useLayout();
  const navigation = useNavigation();
  const { lat, lng, category, priority, needsPlacement } = content;
  const roadName = useRoadName(needsPlacement ? null : content);

  function openPicker(): void {
    navigation.navigate('LocationPicker', {
      category,
      priority,
      position: needsPlacement ? null : { lat, lng },
    });
  }

  if (needsPlacement) {
    return (
      <Field
        label={t('fields.location')}
        error={isInvalid ? t('editor.errors.locationRequired') : undefined}
      >
        <Touchable
          onPress={openPicker}
          style={[styles.placeholder, isInvalid && styles.invalid]}
        >
          <Icon name="map-location-dot" size={20} color="accent" />
          <Typography variant="label" color="accent">
            {t('editor.setOnMap')}
          </Typography>
          <Typography variant="caption" color="onSurfaceVariant" align="center">
            {isGpsUnavailable ? t('editor.noPosition') : t('location.waiting')}
          </Typography>
        </Touchable>
      </Field>
    );
  }
  return (
    <Field
      label={[t('fields.location'), roadName].filter(Boolean).join(' · ')}
      note={isNarrow ? undefined : t('editor.dragHint')}
    >
      <View>
        <LocationPreview
          pin={content}
          height={MAP_HEIGHT}
          onPress={openPicker}
          onDragStart={onDragStart}
          onDragEnd={onDragEnd}
        />
        <RoundButton
          icon="up-right-and-down-left-from-center"
          label={t('editor.adjustOnMap')}
          onPress={openPicker}
          style={styles.enlargeButton}
        />
      </View>
    </Field>
  );
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    placeholder: {
      minHeight: MAP_HEIGHT,
      alignItems: 'center',
      justifyContent: 'center',
      gap: 2,
      padding: spacing.sm,
      borderRadius: radii.card,
      borderWidth: 1,
      borderStyle: 'dashed',
      borderColor: colors.outlineStrong,
    },
    invalid: { borderColor: colors.error },
    enlargeButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
  }),
);
