import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { useUploadedCount } from '../../hooks/useInspections';
import { useLayout } from '../../hooks/useLayout';
import {
  computeCoverage,
  isAnalysisPending,
  isCoverageIncomplete,
  isUploadConfirmed,
  type LocalInspection,
} from '../../services/inspections/localInspection';
import { spacing } from '../../theme';
import { Button, Typography } from '../common';
import { useInspectionActions } from './useInspectionActions';

interface InspectionProps {
  inspection: LocalInspection;
}

function useFailureMessage(inspection: LocalInspection): string {
  const { t } = useTranslation('uploads');
  const count = inspection.imageCount - useUploadedCount(inspection);
  const failure = inspection.uploadFailure ?? 'exhausted';
  if (isUploadConfirmed(inspection)) {
    return t('notes.analysisFailed');
  }
  if (failure !== 'exhausted') {
    return t(`notes.${failure}`);
  }
  return count === 0 ? t('notes.unconfirmed') : t('notes.exhausted', { count });
}

function FailureNote({ inspection }: InspectionProps): ReactElement {
  const { t } = useTranslation('uploads');
  const { isNarrow } = useLayout();
  const { retry, isRetrying } = useInspectionActions();
  const message = useFailureMessage(inspection);
  return (
    <View style={[styles.failure, !isNarrow && styles.horizontal]}>
      <Typography
        variant="caption"
        color="onSurfaceVariant"
        style={!isNarrow && styles.fill}
      >
        {message}
      </Typography>
      <Button
        variant={isNarrow ? 'secondary' : 'text'}
        size="small"
        label={t('menu.retry')}
        isLoading={isRetrying}
        onPress={() => retry(inspection)}
      />
    </View>
  );
}

/** What the status chip does not say: a failure with its remedy, lost images and gaps. */
export function InspectionNotes({ inspection }: InspectionProps): ReactElement {
  const { t } = useTranslation('uploads');
  const { formatPercent } = useFormatters();
  const { status, lostCount: count = 0 } = inspection;
  return (
    <>
      {(status === 'recording' || isAnalysisPending(inspection)) && (
        <Typography variant="caption" color="onSurfaceVariant">
          {t(status === 'recording' ? 'notes.interrupted' : 'notes.analyzing')}
        </Typography>
      )}
      {isCoverageIncomplete(inspection) && (
        <Typography variant="caption" color="warning">
          {t('coverage', {
            percent: formatPercent(computeCoverage(inspection)),
          })}
        </Typography>
      )}
      {count > 0 && (
        <Typography variant="caption" color="warning">
          {t('notes.lost', { count })}
        </Typography>
      )}
      {status === 'failed' && <FailureNote inspection={inspection} />}
    </>
  );
}

const styles = StyleSheet.create({
  failure: { gap: spacing.sm },
  horizontal: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
});
