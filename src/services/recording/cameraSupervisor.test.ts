import { VirtualPhone } from '../../../dev/survey/VirtualPhone';
import { computeCoverage } from '../inspections/localInspection';

async function startDriving(os = 'ios') {
  const phone = new VirtualPhone({ device: { os } });
  phone.platform.camera.latencyMs = 100;
  await phone.services.recorder.start('');
  await phone.drive(5, 10);
  return phone;
}

describe.each(['hang', 'fail'])('a camera with fault "%s"', fault => {
  let phone: VirtualPhone;

  beforeEach(async () => {
    phone = await startDriving();
    phone.platform.camera.fault = fault;
    await phone.drive(6, 10);
  });

  test('is restarted with an alarm', () => {
    expect(phone.recording.status).toBe('cameraStopped');
    expect(phone.recording.cameraRestartCount).toBeGreaterThan(0);
    expect(phone.platform.feedback.tones).toContain('alarm');
  });

  test('has its focus locked again', () => {
    expect(phone.platform.camera.focusLockCount).toBeGreaterThan(1);
  });

  test('adds nothing to the image count', () => {
    expect(phone.recording.imageCount).toBe(12);
    expect(phone.platform.disk.listFilePaths()).toHaveLength(12);
  });

  test('records on a new track part once it answers again', async () => {
    phone.platform.camera.fault = null;
    await phone.drive(10, 10);

    expect(phone.recording.status).toBe('recording');
    expect(phone.readCaptures().at(-1).trackIndex).toBe(1);
  });
});

test('restarts a camera that does not come back after an interruption', async () => {
  const phone = await startDriving();

  phone.services.recorder.setCamera(null);
  await phone.drive(6, 10);

  expect(phone.recording.cameraRestartCount).toBe(1);
});

test('stays stopped when the test photo of a restart arrives after Stop', async () => {
  const phone = await startDriving();
  const { camera } = phone.platform;
  camera.fault = 'hang';
  await phone.clock.advanceUntil(() => phone.recording.cameraRestartCount > 0);
  camera.fault = null;
  await phone.clock.advanceBy(camera.latencyMs / 2);

  await phone.stopRecording();
  await phone.clock.advanceBy(camera.latencyMs);

  expect(phone.recording).toBeNull();
});

test('deletes a photo that arrives after its timeout', async () => {
  const phone = await startDriving();
  phone.platform.camera.latencyMs = 7000;
  await phone.drive(1, 10);
  phone.platform.camera.latencyMs = 100;

  await phone.drive(10, 0);

  expect(phone.platform.disk.temporaryFiles.size).toBe(0);
});

describe('a camera that slows from 0.1 s to 2 s', () => {
  async function driveWithSlowCamera(os) {
    const phone = await startDriving(os);
    phone.platform.camera.latencyMs = 2000;
    phone.platform.camera.snapshotLatencyMs = 50;
    await phone.drive(95, 10);
    return phone;
  }

  test('warns with the speed that it can keep up with', async () => {
    const phone = await driveWithSlowCamera('ios');

    expect(phone.recording).toMatchObject({
      status: 'tooFast',
      maxSpeedMps: 2,
    });
  });

  test('takes images as fast as it can, one at a time', async () => {
    const phone = await driveWithSlowCamera('ios');

    expect(phone.recording.imageCount).toBe(12 + 47);
    expect(phone.platform.camera.maxConcurrentCount).toBe(1);
  });

  test('has no backlog when the vehicle stops', async () => {
    const phone = await driveWithSlowCamera('ios');
    await phone.drive(1, 0);
    const { photoCount } = phone.platform.camera;

    await phone.drive(60, 0);

    expect(phone.platform.camera.photoCount).toBe(photoCount);
  });

  test('reports the true coverage', async () => {
    const phone = await driveWithSlowCamera('ios');

    expect(computeCoverage(phone.recording)).toBeCloseTo(59 / 250, 1);
  });

  test('is replaced by preview snapshots on Android', async () => {
    const phone = await driveWithSlowCamera('android');

    expect(phone.recording.status).toBe('recording');
    expect(phone.platform.camera.snapshotCount).toBeGreaterThan(200);
  });
});
