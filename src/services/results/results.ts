import {
  damageRatingSchema,
  getChunkCount,
  inspectionSchema,
  segmentSchema,
  type DamageRating,
  type Inspection,
  type LatLng,
  type Segment,
} from '@kerbline/contract';
import { z } from 'zod';
import type { ResultsBackend } from '../../backend/resultsBackend';
import { yieldToEventLoop } from '../../utils/yieldToEventLoop';
import { readFromServer, type CacheContext } from '../cache/serverReads';
import type { Inspections } from '../inspections/inspections';
import { createResultsCache } from './resultsCache';

const segmentsSchema = z.array(segmentSchema);
const ratingsSchema = z.array(damageRatingSchema);

/**
 * The results of any inspection of the organisation. An analysis never changes, so what was read
 * once is served from the phone. Calls reject with a BackendError.
 */
export interface Results {
  /** Null when the inspection does not exist. */
  loadInspection(inspectionId: string): Promise<Inspection | null>;
  /** Requires status `analyzed`. */
  loadSegments(inspectionId: string): Promise<Segment[]>;
  /** The ratings of every image of `segment`. */
  loadRatings(inspectionId: string, segment: Segment): Promise<DamageRating[]>;
  /** From the local copy where there is one. Segments carry these positions after the analysis. */
  loadCapturePositions(inspection: Inspection): Promise<LatLng[]>;
}

export function createResults(
  context: CacheContext,
  backend: ResultsBackend,
  inspections: Pick<Inspections, 'readCaptureChunk'>,
): Results {
  const cache = createResultsCache(context.userStorage);

  async function readThroughCache<Value>(
    inspectionId: string,
    key: string,
    schema: z.ZodType<Value>,
    read: () => Promise<Value>,
    isFinal: (value: Value) => boolean = () => true,
  ): Promise<Value> {
    const cachedValue = cache.readValue(inspectionId, key, schema);
    if (cachedValue !== undefined) {
      return cachedValue;
    }
    const value = await readFromServer(context, read);
    if (isFinal(value)) {
      cache.writeValue(inspectionId, key, value);
    }
    return value;
  }

  async function readLocalPositions({
    id,
    imageCount,
  }: Inspection): Promise<LatLng[]> {
    const positions: LatLng[] = [];
    for (let index = 0; index < getChunkCount(imageCount); index++) {
      const captures = inspections.readCaptureChunk(id, index);
      if (captures.length > 0) {
        positions.push(...captures.map(({ lat, lng }) => ({ lat, lng })));
        await yieldToEventLoop();
      }
    }
    return positions;
  }

  return {
    loadInspection: inspectionId =>
      readThroughCache(
        inspectionId,
        'inspection',
        inspectionSchema.nullable(),
        () => backend.getInspection(inspectionId),
        inspection => inspection?.status === 'analyzed',
      ),
    loadSegments: inspectionId =>
      readThroughCache(inspectionId, 'segments', segmentsSchema, () =>
        backend.listSegments(inspectionId),
      ),
    async loadRatings(inspectionId, { seqs }) {
      if (seqs.length === 0) {
        return [];
      }
      return readThroughCache(
        inspectionId,
        `ratings.${seqs[0]}`,
        ratingsSchema,
        () => backend.listRatings(inspectionId, seqs[0], seqs[seqs.length - 1]),
      );
    },
    async loadCapturePositions(inspection) {
      const localPositions = await readLocalPositions(inspection);
      return localPositions.length > 0
        ? localPositions
        : readFromServer(context, () =>
            backend.listCapturePositions(inspection.id),
          );
    },
  };
}
