import {
  roadImportSchema,
  roadTileSchema,
  type RoadImport,
  type RoadTile,
} from '@kerbline/contract';
import {
  collection,
  doc,
  getDocFromServer,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  where,
} from 'firebase/firestore';
import type { FirebaseClient } from './firebaseClient';

const TILE_PAGE_SIZE = 100;

/** One organisation's roads on the server. Classify a rejection with `toBackendError`. */
export interface RoadBackend {
  /** Null when the organisation has imported no roads. */
  getRoadImport(): Promise<RoadImport | null>;
  /** One page in ascending `tileKey`; pass an empty `afterTileKey` for the first. */
  listTiles(importId: string, afterTileKey: string): Promise<RoadTile[]>;
}

export function createRoadBackend(
  { firestore }: FirebaseClient,
  orgId: string,
): RoadBackend {
  return {
    async getRoadImport() {
      const snapshot = await getDocFromServer(
        doc(firestore, 'roadImports', orgId),
      );
      return snapshot.exists() ? roadImportSchema.parse(snapshot.data()) : null;
    },
    async listTiles(importId, afterTileKey) {
      const { docs } = await getDocsFromServer(
        query(
          collection(firestore, 'roadTiles'),
          where('orgId', '==', orgId),
          where('importId', '==', importId),
          where('tileKey', '>', afterTileKey),
          orderBy('tileKey'),
          limit(TILE_PAGE_SIZE),
        ),
      );
      return docs.map(snapshot => roadTileSchema.parse(snapshot.data()));
    },
  };
}
