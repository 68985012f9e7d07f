import type { AuthBackend } from '../../src/backend/authBackend';
import { createAlerts } from '../../src/services/alerts/alerts';
import { createSession } from '../../src/services/auth/session';
import type { SurveyContext } from '../../src/services/surveyContext';
import { createSettingsStore } from '../../src/store/settingsStore';
import { createStorageProblemStore } from '../../src/store/storageProblemStore';
import type { FakePlatform } from '../fakes/createFakePlatform';
import { SEED_ORGANISATIONS } from '../seed/organisations';
import type { MemoryServer } from './MemoryServer';

/** Connects the survey services on `platform` to `server` in place of Firebase. */
export function createSurveyContext(
  platform: FakePlatform,
  server: MemoryServer,
): SurveyContext {
  const profile = SEED_ORGANISATIONS[0].members.driver;
  const { reportProblem } = createStorageProblemStore().getState();
  const storage = platform.storage.openStorage('device');
  const settings = createSettingsStore(storage, platform.device, reportProblem);
  const authBackend: AuthBackend = {
    requestCode: async () => {},
    signIn: async () => profile,
    signOut: async () => {},
    watchUserId: () => () => {},
    isMembershipCurrent: async () => !server.isSignInExpired,
  };
  return {
    alerts: createAlerts(platform.feedback, settings),
    inspectionBackend: server.connectInspectionBackend(platform),
    mediaStore: server.connectMediaStore(platform),
    platform,
    profile,
    reportStorageProblem: reportProblem,
    session: createSession(authBackend, storage, reportProblem),
    settings,
    userDirectory: 'user',
    userStorage: platform.storage,
  };
}
