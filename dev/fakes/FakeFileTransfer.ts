import type { Clock } from '../../src/platform/clock/clock';
import type { NetworkState } from '../../src/platform/network/network';
import type {
  FileTransfer,
  PutFileRequest,
  PutFileResponse,
} from '../../src/platform/transfer/fileTransfer';
import type { ReadonlyStore } from '../../src/types/store';
import type { FakeFileSystem } from './FakeFileSystem';
import { createPendingPromise, type FakeProcess } from './FakeProcess';
import { waitForDelay } from './VirtualClock';

/**
 * - `networkError`: rejects and sends nothing.
 * - `lostReply`: the server stores the object, then the transfer rejects.
 * - `captivePortal`: answers 200 with an HTML page and sends nothing.
 * - `hang`: settles only when aborted.
 * - a number: answers with that HTTP status and sends nothing.
 */
export type TransferFault =
  'networkError' | 'lostReply' | 'captivePortal' | 'hang' | number;

export type SendBytes = (
  request: PutFileRequest,
  bytes: Uint8Array,
) => Promise<PutFileResponse>;

export interface FakeFileTransferDependencies {
  clock: Clock;
  files: FakeFileSystem;
  network: ReadonlyStore<NetworkState>;
  process: FakeProcess;
}

const sendWithFetch: SendBytes = async ({ url, headers, signal }, bytes) => {
  const response = await fetch(url, {
    method: 'PUT',
    headers,
    body: new Uint8Array(bytes),
    signal,
  });
  // Reading the body returns the connection to the pool.
  await response.arrayBuffer();
  return {
    status: response.status,
    etag: response.headers.get('etag'),
    contentType: response.headers.get('content-type'),
  };
};

export class FakeFileTransfer implements FileTransfer {
  latencyMs = 0;
  /** Applies to every transfer until it is set back to null. */
  fault: TransferFault | null = null;
  /** Replace it to answer without a network. */
  sendBytes = sendWithFetch;

  requestCount = 0;
  abortCount = 0;
  activeCount = 0;
  maxActiveCount = 0;
  /** The URL of each transfer whose bytes reached the server. */
  readonly sentUrls: string[] = [];

  private readonly dependencies: FakeFileTransferDependencies;
  private readonly queuedFaults: TransferFault[] = [];

  constructor(dependencies: FakeFileTransferDependencies) {
    this.dependencies = dependencies;
  }

  /** Applies `fault` to the next `transferCount` transfers. */
  queueFault(fault: TransferFault, transferCount = 1): void {
    this.queuedFaults.push(...Array(transferCount).fill(fault));
  }

  putFile(request: PutFileRequest): Promise<PutFileResponse> {
    const { signal } = request;
    const { process } = this.dependencies;
    if (process.isKilled) {
      return createPendingPromise();
    }
    if (signal.aborted) {
      return Promise.reject(new Error('transfer aborted'));
    }
    this.requestCount += 1;
    this.activeCount += 1;
    this.maxActiveCount = Math.max(this.maxActiveCount, this.activeCount);
    return new Promise<PutFileResponse>((resolve, reject) => {
      const handleAbort = (): void => {
        this.abortCount += 1;
        reject(new Error('transfer aborted'));
      };
      signal.addEventListener('abort', handleAbort);
      this.runTransfer(request)
        .finally(() => signal.removeEventListener('abort', handleAbort))
        .then(resolve, reject);
    }).finally(() => {
      this.activeCount -= 1;
      return process.isKilled ? createPendingPromise() : undefined;
    });
  }

  private async runTransfer(request: PutFileRequest): Promise<PutFileResponse> {
    const { clock, files, network } = this.dependencies;
    const fault = this.queuedFaults.shift() ?? this.fault;
    const bytes = files.readUri(request.fileUri);
    if (!bytes) {
      throw new Error(`fileUri ${request.fileUri} cannot be read`);
    }
    await waitForDelay(clock, this.latencyMs / 2);
    if (!request.signal.aborted) {
      request.onProgress(Math.floor(bytes.length / 2));
    }
    await waitForDelay(clock, this.latencyMs / 2);

    if (fault === 'hang' || request.signal.aborted) {
      return createPendingPromise();
    }
    if (fault === 'networkError' || network.getState().connection === 'none') {
      throw new Error('network request failed');
    }
    if (fault === 'captivePortal') {
      return { status: 200, etag: null, contentType: 'text/html' };
    }
    if (typeof fault === 'number') {
      return { status: fault, etag: null, contentType: 'application/xml' };
    }
    const response = await this.sendBytes(request, bytes);
    this.sentUrls.push(request.url);
    request.onProgress(bytes.length);
    if (fault === 'lostReply') {
      throw new Error('network request failed');
    }
    return response;
  }
}
