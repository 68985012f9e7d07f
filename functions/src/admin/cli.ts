import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { z } from 'zod';
import { describeFirstIssue } from '../validation';
import { createProgram } from './createProgram';
import type { AdminServices } from './members';

/** Never falls back to the credentials' default project, which may be another customer's. */
function connectToProject(): AdminServices {
  const projectId = process.env.GOOGLE_CLOUD_PROJECT;
  if (!projectId) {
    throw new Error(
      'GOOGLE_CLOUD_PROJECT is not set: set it to the id of the Firebase project',
    );
  }
  const app = initializeApp({ projectId });
  return { firestore: getFirestore(app), auth: getAuth(app) };
}

const program = createProgram({
  connect: connectToProject,
  printResult: result => console.log(JSON.stringify(result)),
});
program
  .parseAsync()
  .catch((error: Error) =>
    program.error(
      `error: ${error instanceof z.ZodError ? describeFirstIssue(error) : error.message}`,
    ),
  );
