import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppServices } from '../../hooks/useServices';
import { useSetting } from '../../hooks/useSetting';
import { Dialog, SwitchRow } from '../common';

export function WifiOnlyRow(): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'uploads' });
  const { settings } = useAppServices();
  const wifiOnly = useSetting('wifiOnly');
  const [isWarningVisible, setIsWarningVisible] = useState(false);

  function allowMobileData(): void {
    setIsWarningVisible(false);
    settings.setState({ wifiOnly: false });
  }

  return (
    <>
      <SwitchRow
        icon="wifi"
        label={t('wifiOnly')}
        description={wifiOnly ? t('wifiOnlyHint') : t('mobileDataAllowed')}
        isOn={wifiOnly}
        onChange={isOn =>
          isOn
            ? settings.setState({ wifiOnly: true })
            : setIsWarningVisible(true)
        }
      />
      <Dialog
        isVisible={isWarningVisible}
        icon="signal"
        title={t('mobileDataTitle')}
        message={t('mobileDataMessage')}
        actions={[{ label: t('allowMobileData'), onPress: allowMobileData }]}
        onCancel={() => setIsWarningVisible(false)}
      />
    </>
  );
}
