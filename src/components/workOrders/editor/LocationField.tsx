import type { WorkOrderContent } from '@kerbline/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRoadName } from '../../../hooks/useRoadName';
import { createStyleHook, radii, spacing } from '../../../theme';
import { Field, Icon, Touchable, Typography } from '../../common';
import { LocationPreview } from '../map/LocationPreview';

const MAP_HEIGHT = 96;

interface LocationFieldProps {
  content: WorkOrderContent;
  isGpsUnavailable: boolean;
  isInvalid: boolean;
}

/** Shows the pin, or why there is none. A tap opens the location picker. */
export function LocationField({
  content,
  isGpsUnavailable,
  isInvalid,
}: LocationFieldProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('workOrders');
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
    <Field label={[t('fields.location'), roadName].filter(Boolean).join(' · ')}>
      <Touchable aria-label={t('editor.adjustOnMap')} onPress={openPicker}>
        <LocationPreview pin={content} height={MAP_HEIGHT} />
        <View style={styles.adjustIcon}>
          <Icon name="up-down-left-right" size={14} />
        </View>
      </Touchable>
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
    adjustIcon: {
      position: 'absolute',
      top: spacing.sm,
      right: spacing.sm,
      width: 36,
      height: 36,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.full,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
    },
  }),
);
