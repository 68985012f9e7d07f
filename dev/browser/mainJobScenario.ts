import { CAPTURE_INTERVAL_M, inspectionSchema } from '@kerbline/contract';
import assert from 'node:assert/strict';
import { fetchSignInCode } from '../backend/inboxClient';
import { SERVER_TIMEOUT_MS, type Scenario } from './scenario';
import { startAndDrive } from './surveyActions';

const DRIVE_DISTANCE_M = 60;
/** The first fix after the vehicle starts to move arrives up to a second, or 8 m, later. */
const IMAGE_COUNT_TOLERANCE = 4;

/** A driver's whole job, through the real screens, functions and models. */
export const mainJobScenario: Scenario = {
  name: 'main-job',
  member: null,
  beforeLaunch: phone => phone.setConnection('cellular'),
  async run(context) {
    const { admin, capture, control, fill, organisation, tap, waitForText } =
      context;
    const { email } = organisation.members.driver;
    await fill('Work e-mail', email);
    await tap('Send code');
    await waitForText('Check your e-mail', SERVER_TIMEOUT_MS);
    await fill('6-digit code', await fetchSignInCode(admin.addresses, email));
    await waitForText('Start', SERVER_TIMEOUT_MS);

    await fill(/^Inspection name/, 'Test drive');
    await startAndDrive(context, DRIVE_DISTANCE_M);
    await tap('Stop');
    await waitForText('Waiting for Wi-Fi');

    await control(phone => phone.setConnection('wifi'));
    await waitForText('Analyzed', SERVER_TIMEOUT_MS);
    await tap('Test drive');
    await waitForText('Map of the inspection');
    await waitForText('Start of the inspection');
    await waitForText(/^Legend/);
    await capture('map');

    const { docs } = await admin.firestore
      .collection('inspections')
      .where('orgId', '==', organisation.id)
      .get();
    assert.equal(docs.length, 1);
    const { imageCount, summary } = inspectionSchema.parse(docs[0].data());
    const expectedImageCount = DRIVE_DISTANCE_M / CAPTURE_INTERVAL_M;
    assert.ok(
      Math.abs(imageCount - expectedImageCount) <= IMAGE_COUNT_TOLERANCE,
      `imageCount is ${imageCount}, expected about ${expectedImageCount}`,
    );
    assert.equal(summary?.previewCount, imageCount);
    assert.notEqual(summary.meanGrade, null);
  },
};
