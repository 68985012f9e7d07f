import type { Device } from '../../src/platform/device/device';
import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from '../../src/platform/permissions/permissions';

export class FakePermissions implements Permissions {
  readonly requestedNames: PermissionName[] = [];
  openSettingsCount = 0;

  private readonly os: Device['os'];
  private readonly statuses = new Map<PermissionName, PermissionStatus>();
  private readonly answers = new Map<PermissionName, PermissionStatus>();

  constructor(os: Device['os'] = 'android') {
    this.os = os;
  }

  /** Every permission is `granted` until it is set otherwise. */
  getStatus(name: PermissionName): PermissionStatus {
    return this.statuses.get(name) ?? 'granted';
  }

  /** `answer` is what the user chooses in the system dialog; by default the status stays as it is. */
  setStatus(
    name: PermissionName,
    status: PermissionStatus,
    answer = status,
  ): void {
    this.statuses.set(name, status);
    this.answers.set(name, answer);
  }

  async check(name: PermissionName): Promise<PermissionStatus> {
    const status = this.getStatus(name);
    return status === 'blocked' && this.os === 'android' ? 'denied' : status;
  }

  async request(name: PermissionName): Promise<PermissionStatus> {
    this.requestedNames.push(name);
    this.setStatus(name, this.answers.get(name) ?? 'granted');
    return this.getStatus(name);
  }

  async openSettings(): Promise<void> {
    this.openSettingsCount += 1;
  }
}
