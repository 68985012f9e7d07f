import type { InspectionBackend } from '../backend/inspectionBackend';
import type { UserContext } from './userContext';

/** What recording and uploading use. The server is behind two interfaces, so they also run on a virtual clock. */
export interface SurveyContext extends Omit<
  UserContext,
  'firebase' | 'i18n' | 'deviceStorage'
> {
  inspectionBackend: InspectionBackend;
}
