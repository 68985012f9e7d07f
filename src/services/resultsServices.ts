import { createRoadBackend } from '../backend/roadBackend';
import { createRoads, type Roads } from './roads/roads';
import type { UserContext } from './userContext';

export interface ResultsServices {
  roads: Roads;
  dispose(): void;
}

export function createResultsServices(context: UserContext): ResultsServices {
  const roads = createRoads(
    context,
    createRoadBackend(context.firebase, context.profile.orgId),
  );
  return { roads, dispose: roads.dispose };
}
