import { WORK_ORDER_CATEGORIES } from '@kerbline/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAppServices } from '../../hooks/useServices';
import { MAP_STYLES } from '../../platform/map/map';
import {
  APPEARANCES,
  LANGUAGE_SETTINGS,
  UNIT_SYSTEMS,
} from '../../store/settingsStore';
import { ChoiceRow, RowGroup, SwitchRow } from '../common';
import { CATEGORY_ICONS } from '../workOrders/categoryIcons';

const MAP_STYLE_ICONS = {
  standard: 'map',
  muted: 'droplet-slash',
  satellite: 'satellite',
} as const;
const APPEARANCE_ICONS = {
  system: 'circle-half-stroke',
  light: 'sun',
  dark: 'moon',
} as const;

export function PreferencesGroup(): ReactElement {
  const { t } = useTranslation(['settings', 'workOrders']);
  const { settings } = useAppServices();
  const current = useStore(settings);
  return (
    <RowGroup title={t('preferences.title')}>
      <ChoiceRow
        icon="map"
        label={t('preferences.mapStyle')}
        options={MAP_STYLES.map(value => ({
          value,
          label: t(`mapStyles.${value}`),
          icon: MAP_STYLE_ICONS[value],
        }))}
        value={current.mapStyle}
        onChange={mapStyle => settings.setState({ mapStyle })}
      />
      <ChoiceRow
        icon="ruler"
        label={t('preferences.units')}
        options={UNIT_SYSTEMS.map(value => ({
          value,
          label: t(`units.${value}`),
          description: t(`unitHints.${value}`),
        }))}
        value={current.units}
        onChange={units => settings.setState({ units })}
      />
      <ChoiceRow
        icon="tag"
        label={t('preferences.defaultCategory')}
        subtitle={t('preferences.defaultCategoryHint')}
        options={WORK_ORDER_CATEGORIES.map(value => ({
          value,
          label: t(`workOrders:categories.${value}`),
          icon: CATEGORY_ICONS[value],
        }))}
        value={current.defaultCategory}
        onChange={defaultCategory => settings.setState({ defaultCategory })}
      />
      <ChoiceRow
        icon="moon"
        label={t('preferences.appearance')}
        options={APPEARANCES.map(value => ({
          value,
          label: t(`appearances.${value}`),
          icon: APPEARANCE_ICONS[value],
        }))}
        value={current.appearance}
        onChange={appearance => settings.setState({ appearance })}
      />
      <ChoiceRow
        icon="globe"
        label={t('preferences.language')}
        options={LANGUAGE_SETTINGS.map(value => ({
          value,
          label: t(`languages.${value}`),
        }))}
        value={current.language}
        onChange={language => settings.setState({ language })}
      />
      <SwitchRow
        icon="volume-high"
        label={t('preferences.sounds')}
        description={t('preferences.soundsHint')}
        isOn={current.soundsOn}
        onChange={soundsOn => settings.setState({ soundsOn })}
      />
    </RowGroup>
  );
}
