import type { Profile } from '@kerbline/contract';
import {
  DEFAULT_ADDRESSES,
  type BackendAddresses,
} from '../../dev/backend/addresses';
import { buildJsonReply, startHttpServer } from '../../dev/backend/httpServer';

const TOKEN_LIFETIME_S = 3600;

function buildIdToken(userId: string): string {
  const issuedAtS = Math.floor(Date.now() / 1000);
  const claims = {
    sub: userId,
    iat: issuedAtS,
    exp: issuedAtS + TOKEN_LIFETIME_S,
  };
  return `.${Buffer.from(JSON.stringify(claims)).toString('base64url')}.`;
}

/** Answers the two Auth requests that give the SDK a signed-in user, and 503 to all others. */
export async function startOfflineBackend({ userId }: Profile) {
  const server = await startHttpServer(0, async (_, { pathname }) => {
    if (pathname.endsWith('accounts:signInWithCustomToken')) {
      return buildJsonReply({
        idToken: buildIdToken(userId),
        refreshToken: 'offline',
        expiresIn: TOKEN_LIFETIME_S,
      });
    }
    return pathname.endsWith('accounts:lookup')
      ? buildJsonReply({ users: [{ localId: userId }] })
      : { status: 503 };
  });
  const port = Number(new URL(server.url).port);
  const addresses: BackendAddresses = {
    ...DEFAULT_ADDRESSES,
    ports: {
      ...DEFAULT_ADDRESSES.ports,
      auth: port,
      firestore: port,
      functions: port,
    },
  };
  return { addresses, stop: server.stop };
}
