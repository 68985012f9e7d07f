import { createInspectionBackend } from '../backend/inspectionBackend';
import { createWorkOrderBackend } from '../backend/workOrderBackend';
import { createResultsServices, type ResultsServices } from './resultsServices';
import { createSurveyServices, type SurveyServices } from './surveyServices';
import type { UserContext } from './userContext';
import {
  createWorkOrderService,
  type WorkOrderService,
} from './workOrders/workOrderService';

/** The services of the signed-in member. They are disposed at sign-out. */
export interface UserServices extends SurveyServices, ResultsServices {
  context: UserContext;
  workOrders: WorkOrderService;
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
  const results = createResultsServices(context, survey.inspections);
  const workOrders = createWorkOrderService(
    context,
    createWorkOrderBackend(context.firebase, context.profile),
    survey,
  );
  return {
    ...survey,
    ...results,
    context,
    workOrders,
    dispose() {
      workOrders.dispose();
      results.dispose();
      survey.dispose();
    },
  };
}
