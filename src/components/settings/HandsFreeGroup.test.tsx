import { screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../__tests__/support/controlActions';
import { renderOfflineApp } from '../../../__tests__/support/renderApp';

async function answerMicrophoneRequest(answer) {
  const { platform } = await renderOfflineApp();
  platform.permissions.setStatus('microphone', 'denied', answer);
  await pressButton('Settings');
  await pressButton(/^Allow the microphone/);
  return platform.permissions;
}

test('granting the microphone also requests speech recognition', async () => {
  const permissions = await answerMicrophoneRequest('granted');

  await waitFor(() =>
    expect(permissions.requestedNames).toEqual([
      'microphone',
      'speechRecognition',
    ]),
  );
});

test('granting the microphone removes its row', async () => {
  await answerMicrophoneRequest('granted');

  await waitFor(() =>
    expect(screen.queryByText('Allow the microphone')).not.toBeOnTheScreen(),
  );
});

test('a blocked microphone opens the system settings', async () => {
  const permissions = await answerMicrophoneRequest('blocked');

  await waitFor(() => expect(permissions.openSettingsCount).toBe(1));
});
