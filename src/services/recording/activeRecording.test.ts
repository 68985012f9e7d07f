import { MAX_IMAGES_PER_INSPECTION } from '@kerbline/contract';
import { VirtualPhone } from '../../../dev/survey/VirtualPhone';
import { startActiveRecording } from './activeRecording';
import { openSavedRecording } from './savedRecording';

test('saves no image beyond the limit per inspection and requests a stop', async () => {
  const phone = new VirtualPhone();
  const requestStop = jest.fn();
  const recording = startActiveRecording({
    context: phone.context,
    inspectionId: 'long-day',
    saved: {
      ...openSavedRecording(phone.context, 'long-day'),
      imageCount: MAX_IMAGES_PER_INSPECTION - 2,
    },
    onChange() {},
    requestStop,
  });
  recording.setCamera(phone.platform.camera);

  await phone.drive(2, 10);

  expect(recording.getSnapshot().imageCount).toBe(MAX_IMAGES_PER_INSPECTION);
  expect(requestStop).toHaveBeenCalledWith('imageLimit');
});
