import type { Firestore } from 'firebase-admin/firestore';
import { getInspectionRef } from '../../inspections/inspectionDocuments';
import type { GradedInspection } from '../grading/gradeInspection';

/** Document ids are deterministic, so a repeated call replaces the same documents. */
export async function writeGrades(
  firestore: Firestore,
  inspectionId: string,
  { ratings, segmentChunks }: GradedInspection,
): Promise<void> {
  const inspectionRef = getInspectionRef(firestore, inspectionId);
  const writer = firestore.bulkWriter();
  const writes = [
    ...ratings.map(rating =>
      writer.set(
        inspectionRef.collection('damageRatings').doc(rating.id),
        rating,
      ),
    ),
    ...segmentChunks.map(chunk =>
      writer.set(
        inspectionRef.collection('segmentChunks').doc(String(chunk.index)),
        chunk,
      ),
    ),
  ];
  // `close` sends the last writes but never rejects; only each write's own promise reports its failure.
  await Promise.all([...writes, writer.close()]);
}
