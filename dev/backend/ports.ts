import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type AddressInfo, type Server } from 'node:net';
import { DEFAULT_PORTS, LOOPBACK_HOST, type BackendPorts } from './addresses';
import { StartupError } from './startupError';

/** Below the ephemeral range, where an outgoing connection could take a port before its server binds it. */
const MIN_FREE_PORT = 20_000;
const MAX_FREE_PORT = 32_000;

/** Returns the bound port. */
export async function listenOnLoopback(
  server: Server,
  port: number,
): Promise<number> {
  await once(server.listen(port, LOOPBACK_HOST), 'listening');
  return (server.address() as AddressInfo).port;
}

async function isPortFree(port: number): Promise<boolean> {
  const server = createServer();
  try {
    await listenOnLoopback(server, port);
  } catch {
    return false;
  }
  await once(server.close(), 'close');
  return true;
}

/** `ports` maps a service's name to its port. */
export async function assertPortsFree(
  ports: Record<string, number>,
): Promise<void> {
  for (const [service, port] of Object.entries(ports)) {
    if (!(await isPortFree(port))) {
      throw new StartupError(
        `Port ${port} (${service}) is in use: stop the program that listens on it.`,
      );
    }
  }
}

export async function findFreePorts(): Promise<BackendPorts> {
  const ports = { ...DEFAULT_PORTS };
  let port = randomInt(MIN_FREE_PORT, MAX_FREE_PORT);
  for (const service of Object.keys(ports) as (keyof BackendPorts)[]) {
    do {
      port++;
    } while (!(await isPortFree(port)));
    ports[service] = port;
  }
  return ports;
}
