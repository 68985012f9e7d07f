import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from './controlActions';
import { moveMap, pressMap } from './mapActions';
import { renderOfflineApp } from './renderApp';
import {
  buildFindings,
  buildSampleResults,
  buildSerpentineRoute,
} from '../../dev/fakes/sampleResults';

const BOX = { x: 0.3, y: 0.7, width: 0.4, height: 0.2 };
export const DAMAGED_SEQ = 7;
export const route = buildSerpentineRoute(100);
export const sample = buildSampleResults({
  route,
  getFindings: odometerM =>
    buildFindings(
      odometerM === 4 * DAMAGED_SEQ
        ? [
            {
              className: 'pothole',
              confidence: 0.87,
              isPossible: false,
              box: BOX,
            },
            {
              className: 'sealed_crack',
              confidence: 0.4,
              isPossible: true,
              box: BOX,
            },
          ]
        : [],
    ),
});

export async function openUploads() {
  fireEvent.press(await screen.findByRole('tab', { name: 'Uploads' }));
}

export async function openInspection(segments = sample.segments) {
  const phone = await renderOfflineApp();
  const { inspections, results } = phone.user;
  const { mediaStore } = phone.services;
  jest.spyOn(results, 'loadSegments').mockResolvedValue(segments);
  jest
    .spyOn(results, 'loadRatings')
    .mockImplementation(async (_, { seqs }) =>
      sample.ratings.filter(({ seq }) => seqs.includes(seq)),
    );
  jest
    .spyOn(mediaStore, 'getPreviewUrl')
    .mockResolvedValue('https://media.test/first');
  jest.spyOn(mediaStore, 'remove').mockResolvedValue();
  phone.setConnection('cellular');
  inspections.applyServerCopy(sample.inspection);
  await openUploads();
  await pressButton(/^School routes, /);
  await screen.findByText('View images from the start');
  return phone;
}

export async function openDamage() {
  const phone = await openInspection();
  moveMap(route.getPose(50), 15);
  pressMap(route.getPose(22));
  await findPreview();
  return phone;
}

export function findPreview() {
  return screen.findByLabelText('Road image with faces and plates hidden');
}
