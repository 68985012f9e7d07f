import { computeDistanceM, MAX_IMAGE_BYTES } from '@kerbline/contract';
import { VirtualPhone } from '../../../dev/survey/VirtualPhone';

let phone: VirtualPhone;

const getOutcome = () => phone.services.recorder.store.getState().lastOutcome;

beforeEach(() => {
  phone = new VirtualPhone();
});

test('queues nothing when it is stopped without an image', async () => {
  await phone.services.recorder.start('');

  await phone.stopRecording();

  expect(phone.inspections).toEqual([]);
  expect(getOutcome().result).toBe('empty');
});

test('starts one inspection on a double tap', async () => {
  const { recorder } = phone.services;

  await Promise.all([recorder.start(''), recorder.start('')]);

  expect(phone.inspections).toHaveLength(1);
});

describe('after 7 images', () => {
  beforeEach(async () => {
    await phone.services.recorder.start('');
    await phone.drive(3, 10);
  });

  test('extrapolates the current position between fixes', async () => {
    await phone.clock.advanceBy(500);

    const position = phone.services.recorder.getCurrentPosition();

    expect(computeDistanceM(phone.position, position)).toBeCloseTo(5, 1);
  });

  test('refers to the latest saved image', () => {
    expect(phone.services.recorder.getLatestCaptureRef()).toEqual({
      inspectionId: phone.recording.inspectionId,
      seq: 6,
    });
  });

  test('refers to no image from before a break of the track', async () => {
    await phone.clock.advanceBy(30_000);

    expect(phone.services.recorder.getLatestCaptureRef()).toBeNull();
  });
});

describe('after 12 images', () => {
  beforeEach(async () => {
    await phone.services.recorder.start('  North district ');
    await phone.drive(5, 10);
  });

  test('queues the inspection on Stop', async () => {
    await phone.stopRecording();

    expect(phone.inspections[0]).toMatchObject({
      name: 'North district',
      status: 'queued',
      imageCount: 12,
      distanceM: expect.closeTo(50, 1),
    });
  });

  test('saves the exposure that is in flight at Stop', async () => {
    phone.platform.camera.latencyMs = 1000;
    await phone.clock.advanceBy(300);

    await phone.stopRecording();

    expect(phone.inspections[0].imageCount).toBe(13);
  });

  test('takes no image during a call', async () => {
    phone.platform.lifecycle.setState({ isForeground: false });

    await phone.drive(20, 10);

    expect(phone.recording).toMatchObject({
      status: 'interrupted',
      imageCount: 12,
    });
  });

  test('resumes after a call by itself, with a tone, on a new track part', async () => {
    phone.platform.lifecycle.setState({ isForeground: false });
    await phone.drive(2, 10);

    phone.platform.lifecycle.setState({ isForeground: true });
    await phone.drive(2, 10);

    expect(phone.platform.feedback.tones).toEqual(['start', 'stop', 'start']);
    expect(phone.readCaptures().at(-1).trackIndex).toBe(1);
  });

  test('turns camera and GPS off while paused', () => {
    phone.services.recorder.setPaused(true);

    expect(phone.recording.isCameraActive).toBe(false);
    expect(phone.platform.location.listenerCount).toBe(0);
  });

  test('leaves a pause out of the distance and the time', async () => {
    phone.services.recorder.setPaused(true);
    await phone.drive(1800, 10);

    phone.services.recorder.setPaused(false);
    await phone.drive(5, 10);

    expect(phone.recording).toMatchObject({
      distanceM: expect.closeTo(100, 1),
      elapsedMs: 10_000,
    });
  });

  test('stays paused when the app returns from the background', () => {
    phone.services.recorder.setPaused(true);

    phone.platform.lifecycle.setState({ isForeground: false });
    phone.platform.lifecycle.setState({ isForeground: true });

    expect(phone.recording.status).toBe('paused');
  });

  test('warns once when there is room for less than 10 km', async () => {
    phone.platform.disk.freeBytes = 1.2e9;

    await phone.drive(30, 10);

    expect(phone.platform.feedback.tones).toEqual(['start', 'warning']);
  });

  test('stops and queues below 500 MB', async () => {
    phone.platform.disk.freeBytes = 499e6;

    await phone.drive(6, 10);

    expect(phone.inspections[0].status).toBe('queued');
    expect(getOutcome().reason).toBe('storageFull');
  });

  test.each([1, 2, 3])(
    'goes on without an orphan file when write %d fails',
    async ordinal => {
      phone.platform.process.failAtWrite(ordinal);

      await phone.drive(4, 10);

      expect(phone.readCaptures()).toHaveLength(21);
      expect(phone.platform.disk.listFilePaths()).toHaveLength(21);
    },
  );

  test('stops as unfinished when every write fails', async () => {
    phone.platform.process.isFailingWrites = true;

    await phone.drive(5, 10);

    expect(getOutcome()).toEqual({
      reason: 'writeFailed',
      result: 'unfinished',
    });
  });

  test('queues the earlier images once writes succeed again', async () => {
    phone.platform.process.isFailingWrites = true;
    await phone.drive(5, 10);

    phone.platform.process.isFailingWrites = false;
    await phone.services.recorder.finishInterrupted(phone.inspections[0].id);

    expect(phone.inspections[0]).toMatchObject({
      status: 'queued',
      imageCount: 12,
    });
  });

  test('discards an image over the size limit', async () => {
    phone.platform.camera.frameSource = () =>
      new Uint8Array(MAX_IMAGE_BYTES + 1);
    phone.platform.files.computeSha256 = async () => '0'.repeat(64);

    await phone.clock.advanceBy(300);

    expect(phone.recording.imageCount).toBe(12);
    expect(phone.platform.disk.listFilePaths()).toHaveLength(12);
  });

  test('warns when the charger drops out', () => {
    phone.platform.power.battery.setState({ isPluggedIn: false });

    expect(phone.platform.feedback.tones.at(-1)).toBe('warning');
  });

  test('stops and queues when the battery falls under 5%', async () => {
    phone.platform.power.battery.setState({ isPluggedIn: false, level: 0.04 });

    await phone.clock.advanceBy(0);

    expect(phone.inspections[0].status).toBe('queued');
    expect(getOutcome().reason).toBe('batteryEmpty');
  });

  test('goes on with an almost empty battery on the charger', async () => {
    phone.platform.power.battery.setState({ level: 0.04 });

    await phone.drive(6, 10);

    expect(phone.recording.status).toBe('recording');
  });

  test('keeps the screen on', () => {
    expect(phone.platform.power.wakeLockCount).toBe(1);
  });

  test('lets the screen turn off after Stop', async () => {
    await phone.stopRecording();

    expect(phone.platform.power.wakeLockCount).toBe(0);
  });

  test('leaves no timer running after Stop', async () => {
    await phone.stopRecording();
    await phone.clock.advanceBy(0);

    expect(phone.clock.timerCount).toBe(0);
  });

  test('goes on when the sign-in expires', async () => {
    phone.server.isSignInExpired = true;
    await phone.context.session.verifyMembership();

    await phone.drive(4, 10);

    expect(phone.recording.imageCount).toBe(22);
  });
});
