import type { Firestore } from 'firebase-admin/firestore';
import type { SampleResults } from '../fakes/sampleResults';

/** Writes the documents that the analysis would have written for `samples`. */
export async function storeSampleResults(
  firestore: Firestore,
  samples: readonly Pick<
    SampleResults,
    'inspection' | 'segmentChunks' | 'ratings'
  >[],
): Promise<void> {
  const batch = firestore.batch();
  for (const { inspection, segmentChunks, ratings } of samples) {
    const reference = firestore.doc(`inspections/${inspection.id}`);
    // Firestore refuses undefined, with which a sample omits a field.
    batch.set(reference, JSON.parse(JSON.stringify(inspection)));
    for (const chunk of segmentChunks) {
      batch.set(
        reference.collection('segmentChunks').doc(String(chunk.index)),
        chunk,
      );
    }
    for (const rating of ratings) {
      batch.set(reference.collection('damageRatings').doc(rating.id), rating);
    }
  }
  await batch.commit();
}
