import type { MediaKey } from '@kerbline/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Image,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useMediaUri } from '../../../hooks/useMediaUri';
import { createStyleHook, spacing } from '../../../theme';
import { Icon, SkeletonBlock, Typography } from '../../common';

const PLACEHOLDER_ICONS = {
  offline: 'wifi',
  notUploaded: 'cloud-arrow-up',
  notAnonymized: 'user-shield',
  failed: 'triangle-exclamation',
} as const;
type Placeholder = keyof typeof PLACEHOLDER_ICONS;

interface MediaImageProps {
  /** An attachment, or a survey image whose anonymized preview is shown. */
  mediaKey: MediaKey;
  resizeMode?: 'cover' | 'contain';
  /** A placeholder then shows only its icon. */
  isThumbnail?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function MediaImage({
  mediaKey,
  resizeMode = 'cover',
  isThumbnail = false,
  style,
}: MediaImageProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('workOrders');
  const isOffline = useIsOffline();
  const { data: uri, isPending, refetch } = useMediaUri(mediaKey);
  const [failedUri, setFailedUri] = useState<string | null>(null);

  function getPlaceholder(): Placeholder {
    if (uri === null) {
      return typeof mediaKey === 'string' ? 'notUploaded' : 'notAnonymized';
    }
    return isOffline ? 'offline' : 'failed';
  }

  function renderContent(): ReactElement {
    if (uri && uri !== failedUri) {
      const handleError = (): void => {
        setFailedUri(uri);
        // The first failure is usually an expired URL.
        if (failedUri === null) {
          void refetch();
        }
      };
      return (
        <Image
          source={{ uri }}
          resizeMode={resizeMode}
          onError={handleError}
          style={styles.image}
        />
      );
    }
    if (isPending && !isOffline) {
      return <SkeletonBlock height="100%" radius={0} />;
    }
    const placeholder = getPlaceholder();
    return (
      <View style={styles.placeholder}>
        <Icon
          name={PLACEHOLDER_ICONS[placeholder]}
          size={isThumbnail ? 16 : 24}
          color="onSurfaceVariant"
        />
        {!isThumbnail && (
          <Typography
            variant="caption"
            color="onSurfaceVariant"
            align="center"
            style={styles.message}
          >
            {t(`photos.placeholders.${placeholder}`)}
          </Typography>
        )}
      </View>
    );
  }

  return <View style={[styles.frame, style]}>{renderContent()}</View>;
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    frame: { overflow: 'hidden' },
    image: { flex: 1 },
    placeholder: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      backgroundColor: colors.surfaceInset,
    },
    message: { paddingHorizontal: spacing.lg },
  }),
);
