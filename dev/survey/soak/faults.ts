import type { BackendErrorKind } from '../../../src/backend/backendError';
import type { NetworkState } from '../../../src/platform/network/network';
import type { TransferFault } from '../../fakes/FakeFileTransfer';
import type { Random } from '../../world/random';
import type { VirtualPhone } from '../VirtualPhone';

/** Starts a fault and returns the function that ends it. */
export type Fault = (phone: VirtualPhone, random: Random) => () => unknown;

const killAtWrite: Fault = ({ platform: { process } }, random) => {
  process.killAtWrite(Math.ceil(random(0, 8)));
  return () => process.kill();
};

const killAndMoveDataDirectory: Fault = ({ platform }) => {
  platform.process.kill();
  return () => platform.disk.moveDataDirectory();
};

const failOneWrite: Fault = ({ platform }, random) => {
  platform.process.failAtWrite(Math.ceil(random(0, 4)));
  return () => platform.process.failAtWrite(0);
};

const enterBackground: Fault = ({ platform: { lifecycle } }) => {
  lifecycle.setState({ isForeground: false });
  return () => lifecycle.setState({ isForeground: true });
};

const expireSignIn: Fault = phone => {
  phone.server.isSignInExpired = true;
  return () => phone.signIn();
};

const loseGps: Fault = ({ platform: { location } }) => {
  location.isEnabled = false;
  return () => (location.isEnabled = true);
};

const pauseRecording: Fault = ({ services: { recorder } }) => {
  recorder.setPaused(true);
  return () => recorder.setPaused(false);
};

function createCameraFault(fault: 'hang' | 'fail'): Fault {
  return ({ platform: { camera } }) => {
    camera.fault = fault;
    return () => (camera.fault = null);
  };
}

function createNetworkFault(connection: NetworkState['connection']): Fault {
  return phone => {
    phone.setConnection(connection);
    return () => phone.setConnection('wifi');
  };
}

function createTransferFault(fault: TransferFault): Fault {
  return ({ platform: { transfer } }) => {
    transfer.fault = fault;
    return () => (transfer.fault = null);
  };
}

function createServerFault(fault: BackendErrorKind): Fault {
  return ({ server }) => {
    server.fault = fault;
    return () => (server.fault = null);
  };
}

const KILLS = [killAtWrite, killAtWrite, killAtWrite, killAndMoveDataDirectory];

export const RECORDING_FAULTS: Fault[] = [
  ...KILLS,
  failOneWrite,
  enterBackground,
  loseGps,
  pauseRecording,
  createCameraFault('hang'),
  createCameraFault('fail'),
];

export const UPLOAD_FAULTS: Fault[] = [
  ...KILLS,
  enterBackground,
  expireSignIn,
  createNetworkFault('cellular'),
  createNetworkFault('none'),
  createServerFault('unavailable'),
  createServerFault('refused'),
  ...(
    ['networkError', 'lostReply', 'captivePortal', 403, 429, 503] as const
  ).map(createTransferFault),
];
