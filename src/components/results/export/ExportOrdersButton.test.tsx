import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../../__tests__/support/controlActions';
import { renderOfflineApp } from '../../../../__tests__/support/renderApp';

test('the work order export has only the filtered orders', async () => {
  const { platform, user } = await renderOfflineApp();
  user.workOrders.createWorkOrder({ title: 'Bent sign', category: 'sign' });
  user.workOrders.createWorkOrder({
    title: 'Blocked drain',
    category: 'drain',
  });
  user.workOrders.view.setState(({ filter }) => ({
    filter: { ...filter, categories: ['drain'] },
  }));
  fireEvent.press(await screen.findByRole('tab', { name: 'Work Orders' }));

  await pressButton('Export');
  await pressButton('GeoJSON');

  await waitFor(() => expect(platform.sharing.sharedFiles).toHaveLength(1));
  const bytes = platform.files.readUri(platform.sharing.sharedFiles[0].uri);
  expect(JSON.parse(Buffer.from(bytes).toString()).features).toMatchObject([
    { properties: { title: 'Blocked drain' } },
  ]);
});
