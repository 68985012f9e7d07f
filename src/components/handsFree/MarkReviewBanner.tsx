import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useMarkedEntries } from '../../hooks/useMarkedEntries';
import { Banner } from '../common';

export function MarkReviewBanner({
  style,
}: {
  style: StyleProp<ViewStyle>;
}): ReactElement | null {
  const { t } = useTranslation('handsFree', { keyPrefix: 'review' });
  const navigation = useNavigation();
  const count = useMarkedEntries().length;
  if (count === 0) {
    return null;
  }
  return (
    <Banner
      tone="success"
      icon="location-dot"
      title={t('banner', { count })}
      message={t('bannerMessage')}
      action={{
        label: t('open'),
        onPress: () => navigation.navigate('MarkReview'),
      }}
      style={style}
    />
  );
}
