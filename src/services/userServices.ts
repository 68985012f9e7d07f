import { createInspectionBackend } from '../backend/inspectionBackend';
import { createResultsServices, type ResultsServices } from './resultsServices';
import { createSurveyServices, type SurveyServices } from './surveyServices';
import type { UserContext } from './userContext';

/** The services of the signed-in member. They are disposed at sign-out. */
export interface UserServices extends SurveyServices, ResultsServices {
  context: UserContext;
  dispose(): void;
}

export function createUserServices(context: UserContext): UserServices {
  const survey = createSurveyServices({
    ...context,
    inspectionBackend: createInspectionBackend(
      context.firebase,
      context.profile,
    ),
  });
  const results = createResultsServices(context);
  return {
    ...survey,
    ...results,
    context,
    dispose() {
      results.dispose();
      survey.dispose();
    },
  };
}
