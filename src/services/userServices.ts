import { createInspectionBackend } from '../backend/inspectionBackend';
import { createWorkOrderBackend } from '../backend/workOrderBackend';
import {
  createHandsFreeServices,
  type HandsFreeServices,
} from './handsFreeServices';
import { createResultsServices, type ResultsServices } from './resultsServices';
import { nameRecordings } from './roads/nameRecordings';
import { createSurveyServices, type SurveyServices } from './surveyServices';
import type { UserContext } from './userContext';
import {
  createWorkOrderService,
  type WorkOrderService,
} from './workOrders/workOrderService';

/** The services of the signed-in member. They are disposed at sign-out. */
export interface UserServices
  extends SurveyServices, ResultsServices, HandsFreeServices {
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
  const stopNaming = nameRecordings(survey, results.roads);
  const workOrders = createWorkOrderService(
    context,
    createWorkOrderBackend(context.firebase, context.profile),
    survey,
  );
  const handsFree = createHandsFreeServices(context, {
    recorder: survey.recorder,
    roads: results.roads,
    workOrders,
  });
  return {
    ...handsFree,
    ...survey,
    ...results,
    context,
    workOrders,
    dispose() {
      stopNaming();
      handsFree.dispose();
      workOrders.dispose();
      results.dispose();
      survey.dispose();
    },
  };
}
