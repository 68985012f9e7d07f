import type { MediaKey } from '@kerbline/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { radii } from '../../../theme';
import { Touchable } from '../../common';
import { MediaImage } from './MediaImage';

interface PhotoButtonProps {
  mediaKeys: MediaKey[];
  index: number;
  isThumbnail?: boolean;
  style: StyleProp<ViewStyle>;
}

/** Shows the photo at `index` and opens the viewer on all of `mediaKeys`. */
export function PhotoButton({
  mediaKeys,
  index,
  isThumbnail,
  style,
}: PhotoButtonProps): ReactElement {
  const { t } = useTranslation('workOrders');
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label={t('photos.open', { number: index + 1 })}
      onPress={() =>
        navigation.navigate('PhotoViewer', { mediaKeys, initialIndex: index })
      }
      style={[styles.button, style]}
    >
      <MediaImage
        mediaKey={mediaKeys[index]}
        isThumbnail={isThumbnail}
        style={StyleSheet.absoluteFill}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radii.inset, overflow: 'hidden' },
});
