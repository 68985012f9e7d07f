import type { InspectionStatus } from '@kerbline/contract';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useUserServices } from '../../hooks/useServices';

const ANNOUNCED_STATUSES: InspectionStatus[] = [
  'uploaded',
  'analyzed',
  'failed',
];

/** Has the screen reader say when an upload or an analysis has ended. */
export function useStatusAnnouncements(): void {
  const { t } = useTranslation('uploads');
  const { inspections } = useUserServices();
  useEffect(
    () =>
      inspections.store.subscribe((state, previous) => {
        for (const { id, name, status } of Object.values(
          state.inspectionById,
        )) {
          const previousStatus = previous.inspectionById[id]?.status ?? status;
          if (
            status !== previousStatus &&
            ANNOUNCED_STATUSES.includes(status)
          ) {
            AccessibilityInfo.announceForAccessibility(
              `${name ?? t('unnamed')}: ${t(`statuses.${status}`)}`,
            );
          }
        }
      }),
    [inspections, t],
  );
}
