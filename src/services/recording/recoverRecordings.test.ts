import { VirtualPhone } from '../../../dev/survey/VirtualPhone';

let phone: VirtualPhone;

beforeEach(() => {
  phone = new VirtualPhone();
});

async function restartApp() {
  phone.restartApp();
  await phone.clock.advanceBy(0);
}

async function killAfterTwelveImages() {
  await phone.services.recorder.start('North district');
  await phone.drive(5, 10);
  phone.platform.process.kill();
}

const WRITE_ORDINALS = Array.from({ length: 18 }, (_, index) => index + 1);

test.each(WRITE_ORDINALS)(
  'keeps exactly the saved images after a kill at write %d',
  async ordinal => {
    const { process } = phone.platform;
    let savedCount = 0;
    phone.services.recorder.store.subscribe(({ recording }) => {
      if (recording && !process.isKilled) {
        savedCount = recording.imageCount;
      }
    });
    await phone.clock.advanceBy(0);
    process.killAtWrite(ordinal);
    void phone.services.recorder.start('');
    await phone.drive(2, 11);
    void phone.services.recorder.stop();
    await phone.clock.advanceBy(0);

    await restartApp();

    expect(phone.inspections[0]?.imageCount ?? 0).toBe(savedCount);
    expect(phone.platform.disk.listFilePaths()).toHaveLength(savedCount);
  },
);

test('resumes an interrupted recording on a new track part', async () => {
  await killAfterTwelveImages();
  await restartApp();

  await phone.services.recorder.resumeInterrupted(phone.inspections[0].id);
  await phone.drive(1, 5);

  expect(phone.readCaptures().slice(-2)).toMatchObject([
    { seq: 11, odometerM: expect.closeTo(48, 1), trackIndex: 0 },
    { seq: 12, odometerM: expect.closeTo(52, 1), trackIndex: 1 },
  ]);
});

test('queues an interrupted recording with its track on Finish', async () => {
  await killAfterTwelveImages();
  await restartApp();

  await phone.services.recorder.finishInterrupted(phone.inspections[0].id);

  expect(phone.inspections[0]).toMatchObject({
    name: 'North district',
    status: 'queued',
    imageCount: 12,
    trackPolylines: [expect.any(String)],
  });
});

test('discards an interrupted recording without images', async () => {
  await phone.services.recorder.start('');

  await restartApp();

  expect(phone.inspections).toEqual([]);
});

test('keeps the track of the remaining records when later ones are gone', async () => {
  await killAfterTwelveImages();
  const storageId = `captures.${phone.inspections[0].id}`;
  phone.platform.disk.removeValue(storageId, 'capture.000010');
  phone.platform.disk.removeValue(storageId, 'capture.000011');

  await restartApp();

  expect(phone.inspections[0]).toMatchObject({
    uploadFailure: 'damaged',
    imageCount: 10,
    trackPolylines: [expect.any(String)],
  });
});

test('preserves and reports the images of a recording whose records are gone', async () => {
  await killAfterTwelveImages();
  phone.platform.disk.removeStorage(`captures.${phone.inspections[0].id}`);

  await restartApp();

  expect(phone.platform.disk.listFilePaths()).toHaveLength(12);
  expect(Object.values(phone.storageProblems.getState().problemByKey)).toEqual([
    'unreadable',
  ]);
});
