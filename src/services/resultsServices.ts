import { createResultsBackend } from '../backend/resultsBackend';
import { createRoadBackend } from '../backend/roadBackend';
import type { Inspections } from './inspections/inspections';
import { createResults, type Results } from './results/results';
import { createRoadNetwork, type RoadNetwork } from './results/roadNetwork';
import { createRoads, type Roads } from './roads/roads';
import type { UserContext } from './userContext';

export interface ResultsServices {
  results: Results;
  roadNetwork: RoadNetwork;
  roads: Roads;
  dispose(): void;
}

export function createResultsServices(
  context: UserContext,
  inspections: Inspections,
): ResultsServices {
  const { firebase, profile } = context;
  const backend = createResultsBackend(firebase, profile.orgId);
  const roadNetwork = createRoadNetwork(context, backend);
  const roads = createRoads(
    context,
    createRoadBackend(firebase, profile.orgId),
  );
  return {
    results: createResults(context, backend, inspections),
    roadNetwork,
    roads,
    dispose() {
      roadNetwork.dispose();
      roads.dispose();
    },
  };
}
