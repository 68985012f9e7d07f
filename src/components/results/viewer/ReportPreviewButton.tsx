import type { CaptureRef } from '@kerbline/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMediaUri } from '../../../hooks/useMediaUri';
import { useWithdrawPreview } from '../../../hooks/useSurveyPreview';
import { Button, Dialog, showToast } from '../../common';

/** Offered only while the image has a preview. */
export function ReportPreviewButton({
  captureRef,
}: {
  captureRef: CaptureRef;
}): ReactElement {
  const { t } = useTranslation(['results', 'common']);
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const hasPreview = Boolean(useMediaUri(captureRef).data);
  const { mutate, reset, isPending, isError } = useWithdrawPreview(
    captureRef,
    () => {
      setIsDialogVisible(false);
      showToast('success', t('report.done'));
    },
  );

  function openDialog(): void {
    reset();
    setIsDialogVisible(true);
  }

  return (
    <>
      {hasPreview && (
        <Button
          variant="text"
          size="small"
          icon="flag"
          label={t('report.action')}
          onPress={openDialog}
        />
      )}
      <Dialog
        isVisible={isDialogVisible}
        icon={isError ? 'triangle-exclamation' : 'user-shield'}
        tone={isError ? 'error' : 'warning'}
        title={isError ? t('report.failedTitle') : t('report.title')}
        message={isError ? t('report.failedMessage') : t('report.message')}
        actions={[
          {
            variant: 'danger',
            label: isError ? t('common:retry') : t('report.confirm'),
            isLoading: isPending,
            onPress: () => mutate(),
          },
        ]}
        onCancel={() => setIsDialogVisible(false)}
      />
    </>
  );
}
