import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { RoundButton } from '../../common';

export function CreateButton({
  style,
}: {
  style: StyleProp<ViewStyle>;
}): ReactElement {
  const { t } = useTranslation('workOrders');
  const navigation = useNavigation();
  return (
    <RoundButton
      variant="floating"
      icon="plus"
      label={t('list.create')}
      onPress={() => navigation.navigate('WorkOrderEditor')}
      style={style}
    />
  );
}
