import { MAX_INSPECTION_NAME_LENGTH } from '@kerbline/contract';
import type { Unsubscribe } from '../../types/store';
import type { SurveyServices } from '../surveyServices';
import type { Roads } from './roads';

/** Names an unnamed recording after the first named road that it reaches. At Start there may be no fix yet. */
export function nameRecordings(
  { inspections, recorder }: Pick<SurveyServices, 'inspections' | 'recorder'>,
  roads: Pick<Roads, 'findRoadName'>,
): Unsubscribe {
  return recorder.store.subscribe(({ recording }) => {
    if (!recording?.position) {
      return;
    }
    const { inspectionId, position } = recording;
    const isUnnamed =
      inspections.store.getState().inspectionById[inspectionId]?.name === null;
    const roadName = isUnnamed && roads.findRoadName(position);
    if (roadName) {
      inspections.updateInspection(inspectionId, {
        name: roadName.slice(0, MAX_INSPECTION_NAME_LENGTH),
      });
    }
  });
}
