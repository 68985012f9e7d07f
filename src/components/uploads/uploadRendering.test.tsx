import { fireEvent, screen } from '@testing-library/react-native';
import { renderOfflineApp } from '../../../__tests__/support/renderApp';
import { addInspection } from '../../../__tests__/support/surveyActions';
import { Typography } from '../common/Typography';

// Every text on screen is a Typography, so its calls show what was rendered.
jest.mock('../common/Typography', () => ({
  Typography: jest.fn(jest.requireActual('../common/Typography').Typography),
}));

jest.mock('../../backend/inspectionBackend', () => ({
  createInspectionBackend: () => ({
    saveInspection: async inspection => inspection,
    saveCaptureChunk: async () => {},
    listConfirmedInspections: async () => [],
  }),
}));

test('an uploaded image re-renders only the header and one row', async () => {
  const phone = await renderOfflineApp();
  const pendingPuts = [];
  phone.services.mediaStore.put = () =>
    new Promise(resolve => pendingPuts.push({ resolve }));
  addInspection(phone, 4, { startedAt: 1 });
  addInspection(phone, 6);
  fireEvent.press(await screen.findByRole('tab', { name: 'Uploads' }));
  phone.setConnection('wifi');
  await screen.findByText('Uploading');
  await phone.clock.advanceBy(1000);
  jest.mocked(Typography).mockClear();

  pendingPuts[0].resolve();

  await screen.findByText('25%');
  const renderedTexts = jest
    .mocked(Typography)
    .mock.calls.flatMap(([props]) => props.children ?? []);
  expect(renderedTexts).toEqual(['1 of 10 images, 10%', '25%']);
});
