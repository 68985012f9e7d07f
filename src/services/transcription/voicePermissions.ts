import type {
  Permissions,
  PermissionStatus,
} from '../../platform/permissions/permissions';

/** Resolves to the microphone's status. Without speech recognition permission, notes are recorded. */
export async function requestVoicePermissions(
  permissions: Permissions,
): Promise<PermissionStatus> {
  const microphoneStatus = await permissions.request('microphone');
  if (microphoneStatus === 'granted') {
    await permissions.request('speechRecognition');
  }
  return microphoneStatus;
}
