import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NavigationBar, Screen, StateMessage } from '../../common';

export function MissingOrder(): ReactElement {
  const { t } = useTranslation(['workOrders', 'common']);
  const navigation = useNavigation();
  return (
    <Screen header={<NavigationBar title={t('detail.title')} />}>
      <StateMessage
        icon="clipboard-question"
        tone="neutral"
        title={t('detail.missing.title')}
        message={t('detail.missing.message')}
        action={{
          label: t('common:close'),
          variant: 'secondary',
          onPress: () => navigation.goBack(),
        }}
      />
    </Screen>
  );
}
