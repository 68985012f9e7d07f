import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { pressButton } from '../../../../__tests__/support/controlActions';
import { renderOfflineApp } from '../../../../__tests__/support/renderApp';
import { addInspection } from '../../../../__tests__/support/surveyActions';

const CONFIRMED = { status: 'uploaded', uploadedAt: 1 };
const SUMMARY = {
  metresByGrade: { 1: 0, 2: 10, 3: 10, 4: 0, 5: 0, notRated: 0 },
  meanGrade: 2.5,
  overview: [],
};

async function renderUploads() {
  const phone = await renderOfflineApp();
  fireEvent.press(await screen.findByRole('tab', { name: 'Uploads' }));
  return phone;
}

test('shows the empty state', async () => {
  await renderUploads();

  expect(
    await screen.findByText('No inspections yet – start one from Assess'),
  ).toBeVisible();
});

test('lists the newest inspection first, with its extent and status', async () => {
  const phone = await renderUploads();

  addInspection(phone, 300, { name: 'Older', startedAt: 1 });
  addInspection(phone, 1, { name: 'Newer' });

  const rows = await screen.findAllByLabelText(/, Queued$/);
  expect(rows[0]).toHaveAccessibleName(/^Newer, Today, .*, 4\sm, 1\simage,/);
  expect(rows[1]).toHaveAccessibleName(/^Older, .*, 1\.2\skm, 300\simages,/);
});

describe('a screen reader is told', () => {
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);
  beforeEach(() => announce.mockClear());

  test('what an upload is waiting for', async () => {
    addInspection(await renderUploads(), 3);

    await waitFor(() =>
      expect(announce).toHaveBeenCalledWith('Waiting for Wi-Fi'),
    );
  });

  test('when an upload has ended', async () => {
    const phone = await renderUploads();
    const { id } = addInspection(phone, 3, { name: 'North' });

    phone.user.inspections.updateInspection(id, CONFIRMED);

    expect(announce).toHaveBeenCalledWith('North: Uploaded');
  });
});

test.each([
  [{ ...CONFIRMED, status: 'analyzed', summary: SUMMARY }, 'Grade 2.5'],
  [{ ...CONFIRMED, lostCount: 1 }, /^1 image was missing or damaged/],
  [{ ...CONFIRMED, status: 'failed' }, /^The analysis did not finish/],
  [
    { status: 'failed' },
    '3 images did not upload. They are safe on this phone.',
  ],
  [{ status: 'failed', uploadFailure: 'refused' }, /^The server refused/],
  [{ skippedCount: 9 }, 'Coverage 25%'],
])('describes an inspection with %j', async (fields, expectedText) => {
  const phone = await renderUploads();

  addInspection(phone, 3, fields);

  expect(await screen.findByText(expectedText)).toBeVisible();
});

test('offers neither Retry nor Delete for a queued inspection', async () => {
  addInspection(await renderUploads(), 3);

  await pressButton('Options for Inspection');

  await screen.findByText('Show on map');
  expect(screen.queryByText(/^(Retry|Delete local copy)$/)).toBeNull();
});

test('deletes the local copy of a confirmed upload from the menu', async () => {
  const phone = await renderUploads();
  addInspection(phone, 3, CONFIRMED);
  await pressButton('Options for Inspection');

  await pressButton('Delete local copy');

  await screen.findByText(/freed/);
  expect(phone.platform.disk.listFilePaths()).toEqual([]);
});

test('queues a failed upload again on Retry', async () => {
  addInspection(await renderUploads(), 3, { status: 'failed' });

  await pressButton('Retry');

  expect(await screen.findByText('Queued')).toBeVisible();
});

test('sends over metered Wi-Fi once the user agrees', async () => {
  const phone = await renderUploads();
  addInspection(phone, 3);
  phone.setConnection('wifi', true);
  await screen.findByText('This Wi-Fi may cost money');

  await pressButton('Send now');

  expect(await screen.findByText('0 of 3 images, 0%')).toBeVisible();
});
