import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import type { ExportFormat } from '../../../services/export/shareTable';
import { useTheme } from '../../../theme';
import { RoundButton, Row, Sheet, showToast } from '../../common';

const FORMAT_ROWS = [
  { format: 'geojson', label: 'GeoJSON', icon: 'map-location-dot' },
  { format: 'csv', label: 'CSV', icon: 'table' },
] as const;

interface ExportButtonProps {
  title: string;
  subtitle: string;
  isDisabled: boolean;
  onExport(format: ExportFormat): Promise<void>;
}

/** Opens a sheet with the export formats. */
export function ExportButton({
  title,
  subtitle,
  isDisabled,
  onExport,
}: ExportButtonProps): ReactElement {
  const { t } = useTranslation('results');
  const { colors } = useTheme();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = (): void => setIsSheetVisible(false);
  const { mutate, isPending, variables } = useMutation({
    mutationFn: onExport,
    onSuccess: closeSheet,
    onError: () => showToast('error', t('export.failed')),
  });
  return (
    <>
      <RoundButton
        icon="share-nodes"
        label={t('export.action')}
        isDisabled={isDisabled}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        isVisible={isSheetVisible}
        title={title}
        subtitle={subtitle}
        onClose={closeSheet}
      >
        {FORMAT_ROWS.map(({ format, label, icon }) => (
          <Row
            key={format}
            label={label}
            icon={icon}
            description={t(`export.${format}`)}
            accessory={
              isPending && variables === format ? (
                <ActivityIndicator aria-hidden color={colors.accent} />
              ) : undefined
            }
            onPress={() => {
              if (!isPending) {
                mutate(format);
              }
            }}
          />
        ))}
      </Sheet>
    </>
  );
}
