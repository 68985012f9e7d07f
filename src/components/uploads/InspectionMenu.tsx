import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import {
  canDeleteLocalCopy,
  type LocalInspection,
} from '../../services/inspections/localInspection';
import { Row, Sheet } from '../common';
import { useInspectionActions } from './useInspectionActions';

interface InspectionMenuProps {
  inspection: LocalInspection;
  isVisible: boolean;
  onClose(): void;
}

export function InspectionMenu({
  inspection,
  isVisible,
  onClose,
}: InspectionMenuProps): ReactElement {
  const { t } = useTranslation('uploads');
  const { formatBytes } = useFormatters();
  const { open, retry, deleteLocalCopy } = useInspectionActions();
  const { localByteCount, name, status } = inspection;

  function runAction(action: (inspection: LocalInspection) => void): void {
    onClose();
    action(inspection);
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={name ?? t('unnamed')}
      subtitle={
        localByteCount > 0
          ? t('menu.onPhone', { size: formatBytes(localByteCount) })
          : t('menu.notOnPhone')
      }
      onClose={onClose}
    >
      <Row
        icon={status === 'recording' ? 'road' : 'map'}
        label={status === 'recording' ? t('empty.action') : t('menu.open')}
        onPress={() => runAction(open)}
      />
      {status === 'failed' && (
        <Row
          icon="rotate-right"
          label={t('menu.retry')}
          accessory={null}
          onPress={() => runAction(retry)}
        />
      )}
      {canDeleteLocalCopy(inspection) && (
        <Row
          isDestructive
          icon="trash"
          label={t('menu.deleteLocalCopy')}
          accessory={null}
          onPress={() => runAction(deleteLocalCopy)}
        />
      )}
    </Sheet>
  );
}
