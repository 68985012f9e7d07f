import {
  captureChunkSchema,
  damageRatingSchema,
  inspectionSchema,
  segmentChunkSchema,
  type DamageRating,
  type Inspection,
  type LatLng,
  type Segment,
} from '@kerbline/contract';
import {
  collection,
  doc,
  documentId,
  getDocFromServer,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  startAfter,
  where,
  type Query,
} from 'firebase/firestore';
import type { z } from 'zod';
import type { FirebaseClient } from './firebaseClient';

export const INSPECTION_PAGE_SIZE = 100;

export interface InspectionCursor {
  uploadedAt: number;
  id: string;
}

export interface InspectionPage {
  /** Latest upload first. */
  inspections: Inspection[];
  /** Null on the last page. */
  nextCursor: InspectionCursor | null;
}

/** The inspections of one organisation and their analysis. Classify a rejection with `toBackendError`. */
export interface ResultsBackend {
  getInspection(inspectionId: string): Promise<Inspection | null>;
  /** Reads one document per 250 captures. */
  listSegments(inspectionId: string): Promise<Segment[]>;
  /** Reads one document per 250 captures. */
  listCapturePositions(inspectionId: string): Promise<LatLng[]>;
  listRatings(
    inspectionId: string,
    firstSeq: number,
    lastSeq: number,
  ): Promise<DamageRating[]>;
  /** At most 100 confirmed uploads. */
  listInspections(
    uploadedAfter: number,
    cursor: InspectionCursor | null,
  ): Promise<InspectionPage>;
}

async function readDocuments<Value>(
  documents: Query,
  schema: z.ZodType<Value>,
): Promise<Value[]> {
  const { docs } = await getDocsFromServer(documents);
  return docs.map(snapshot => schema.parse(snapshot.data()));
}

export function createResultsBackend(
  { firestore }: FirebaseClient,
  orgId: string,
): ResultsBackend {
  const inspections = collection(firestore, 'inspections');
  return {
    async getInspection(inspectionId) {
      const snapshot = await getDocFromServer(doc(inspections, inspectionId));
      return snapshot.exists() ? inspectionSchema.parse(snapshot.data()) : null;
    },
    async listSegments(inspectionId) {
      const chunks = await readDocuments(
        query(
          collection(inspections, inspectionId, 'segmentChunks'),
          orderBy('index'),
        ),
        segmentChunkSchema,
      );
      return chunks.flatMap(chunk => chunk.segments);
    },
    async listCapturePositions(inspectionId) {
      const chunks = await readDocuments(
        query(
          collection(inspections, inspectionId, 'captureChunks'),
          orderBy('index'),
        ),
        captureChunkSchema,
      );
      return chunks.flatMap(chunk => chunk.captures);
    },
    listRatings: (inspectionId, firstSeq, lastSeq) =>
      readDocuments(
        query(
          collection(inspections, inspectionId, 'damageRatings'),
          where('seq', '>=', firstSeq),
          where('seq', '<=', lastSeq),
        ),
        damageRatingSchema,
      ),
    async listInspections(uploadedAfter, cursor) {
      const firstPage = query(
        inspections,
        where('orgId', '==', orgId),
        where('uploadedAt', '>', uploadedAfter),
        orderBy('uploadedAt', 'desc'),
        orderBy(documentId(), 'desc'),
        limit(INSPECTION_PAGE_SIZE),
      );
      const { docs } = await getDocsFromServer(
        cursor
          ? query(firstPage, startAfter(cursor.uploadedAt, cursor.id))
          : firstPage,
      );
      const last = docs.at(INSPECTION_PAGE_SIZE - 1);
      return {
        inspections: docs.flatMap(
          snapshot => inspectionSchema.safeParse(snapshot.data()).data ?? [],
        ),
        nextCursor: last
          ? { uploadedAt: last.get('uploadedAt'), id: last.id }
          : null,
      };
    },
  };
}
