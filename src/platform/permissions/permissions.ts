export type PermissionName =
  'camera' | 'location' | 'microphone' | 'speechRecognition';

/**
 * `denied` can be requested again; `blocked` can be changed only in the system settings.
 * `approximate` is location permission without precise accuracy.
 */
export type PermissionStatus = 'granted' | 'approximate' | 'denied' | 'blocked';

export interface Permissions {
  /** Never resolves to `blocked` on Android; only `request` does. */
  check(name: PermissionName): Promise<PermissionStatus>;
  request(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}
