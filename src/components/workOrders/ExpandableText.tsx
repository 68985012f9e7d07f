import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing, type TextVariant } from '../../theme';
import { Button, Typography } from '../common';

const COLLAPSED_LINE_COUNT = 5;

interface ExpandableTextProps {
  text: string;
  /** Longer text starts collapsed. */
  collapsedLength: number;
  variant?: TextVariant;
}

export function ExpandableText({
  text,
  collapsedLength,
  variant,
}: ExpandableTextProps): ReactElement {
  const { t } = useTranslation('workOrders');
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong = text.length > collapsedLength;
  return (
    <View>
      <Typography
        variant={variant}
        numberOfLines={isLong && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}
      >
        {text}
      </Typography>
      {isLong && (
        <Button
          variant="text"
          size="small"
          label={isExpanded ? t('detail.showLess') : t('detail.showMore')}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toggle: {
    alignSelf: 'flex-start',
    marginHorizontal: -spacing.sm,
    marginVertical: -spacing.sm,
  },
});
