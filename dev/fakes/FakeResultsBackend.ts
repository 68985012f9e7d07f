import type {
  DamageRating,
  Inspection,
  LatLng,
  Segment,
} from '@kerbline/contract';
import {
  INSPECTION_PAGE_SIZE,
  type InspectionCursor,
  type InspectionPage,
  type ResultsBackend,
} from '../../src/backend/resultsBackend';
import type { SampleResults } from './sampleResults';

/** Serves `samples` from memory and counts the documents that Firestore would read. */
export class FakeResultsBackend implements ResultsBackend {
  samples: SampleResults[];
  capturePositions: LatLng[] = [];
  readCount = 0;

  constructor(samples: SampleResults[]) {
    this.samples = samples;
  }

  async getInspection(inspectionId: string): Promise<Inspection | null> {
    this.readCount += 1;
    return this.findSample(inspectionId)?.inspection ?? null;
  }

  async listSegments(inspectionId: string): Promise<Segment[]> {
    return this.countReads(
      this.findSample(inspectionId)?.segmentChunks,
    ).flatMap(chunk => chunk.segments);
  }

  async listCapturePositions(): Promise<LatLng[]> {
    return this.capturePositions;
  }

  async listRatings(
    inspectionId: string,
    firstSeq: number,
    lastSeq: number,
  ): Promise<DamageRating[]> {
    return this.countReads(
      this.findSample(inspectionId)?.ratings.filter(
        ({ seq }) => seq >= firstSeq && seq <= lastSeq,
      ),
    );
  }

  async listInspections(
    uploadedAfter: number,
    cursor: InspectionCursor | null,
  ): Promise<InspectionPage> {
    const matches = this.samples
      .map(({ inspection }) => ({ uploadedAt: 0, ...inspection }))
      .filter(
        ({ uploadedAt }) =>
          uploadedAt > uploadedAfter &&
          uploadedAt < (cursor?.uploadedAt ?? Infinity),
      )
      .sort((first, second) => second.uploadedAt - first.uploadedAt);
    const inspections = this.countReads(matches.slice(0, INSPECTION_PAGE_SIZE));
    const last = inspections.at(INSPECTION_PAGE_SIZE - 1);
    return {
      inspections,
      nextCursor: last ? { uploadedAt: last.uploadedAt, id: last.id } : null,
    };
  }

  private findSample(inspectionId: string): SampleResults | undefined {
    return this.samples.find(
      ({ inspection }) => inspection.id === inspectionId,
    );
  }

  private countReads<Value>(documents: Value[] = []): Value[] {
    this.readCount += Math.max(1, documents.length);
    return documents;
  }
}
