import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NavigationBar, Row, RowGroup, Screen } from '../../components/common';
import { HandsFreeGroup } from '../../components/settings/HandsFreeGroup';
import { PreferencesGroup } from '../../components/settings/PreferencesGroup';
import { SignOutRow } from '../../components/settings/SignOutRow';
import { StorageRow } from '../../components/settings/StorageRow';
import { WifiOnlyRow } from '../../components/settings/WifiOnlyRow';
import { useUserServices } from '../../hooks/useServices';
import type { RootScreenProps } from '../../types/navigation';

export function SettingsScreen({
  navigation,
}: RootScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation('settings');
  const { profile, platform } = useUserServices().context;
  return (
    <Screen header={<NavigationBar title={t('title')} />}>
      <HandsFreeGroup />
      <RowGroup title={t('uploads.title')}>
        <WifiOnlyRow />
        <StorageRow />
      </RowGroup>
      <PreferencesGroup />
      <RowGroup title={t('account.title')} note={t(`roles.${profile.role}`)}>
        <Row
          icon="user"
          label={profile.displayName}
          description={profile.email}
        />
        <Row
          icon="building-columns"
          label={profile.organisationName}
          description={t(`organisationKinds.${profile.organisationKind}`)}
        />
        <SignOutRow />
      </RowGroup>
      <RowGroup title={t('about.title')}>
        <Row
          icon="circle-info"
          label={t('about.version')}
          value={platform.device.appVersion}
        />
        <Row
          icon="scale-balanced"
          label={t('credits.open')}
          onPress={() => navigation.navigate('Credits')}
        />
      </RowGroup>
    </Screen>
  );
}
