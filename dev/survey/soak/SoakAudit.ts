import { buildCaptureId } from '@kerbline/contract';
import { computeBytesSha256 } from '../../fakes/FakeFileSystem';
import type { VirtualPhone } from '../VirtualPhone';

/** Records, outside the app, which images it showed as saved and which transfers it made. */
export class SoakAudit {
  duplicateCount = 0;
  closedGateTransferCount = 0;

  private readonly phone: VirtualPhone;
  private readonly savedImages: { captureId: string; bytes?: Uint8Array }[] =
    [];
  /** Captures whose success reply reached an app that was not killed while handling it. */
  private readonly confirmedIds = new Set<string>();

  constructor(phone: VirtualPhone) {
    this.phone = phone;
  }

  get savedCount(): number {
    return this.savedImages.length;
  }

  /** Call after each launch of the app. */
  observeLaunch(): void {
    this.observeRecorder();
    this.observeTransfers();
  }

  /** Saved images that the server lacks, or holds with other bytes or without their metadata. */
  countLostImages(): number {
    const { captureById, objects } = this.phone.server;
    return this.savedImages.filter(
      ({ captureId, bytes }) =>
        !bytes ||
        objects.findEntry(captureId) !== bytes ||
        captureById.get(captureId)?.sha256 !== computeBytesSha256(bytes),
    ).length;
  }

  private observeRecorder(): void {
    const { platform, services } = this.phone;
    services.recorder.store.subscribe(({ recording }, previous) => {
      const seq = previous.recording?.imageCount ?? Infinity;
      if (
        recording &&
        recording.imageCount > seq &&
        !platform.process.isKilled
      ) {
        this.savedImages.push({
          captureId: buildCaptureId({ ...recording, seq }),
          bytes: platform.disk.getFile(this.phone.captureLog.getImagePath(seq)),
        });
      }
    });
  }

  private observeTransfers(): void {
    const { clock, lifecycle, network, process, transfer } =
      this.phone.platform;
    const countIfGateIsClosed = (): void => {
      if (
        !lifecycle.getState().isForeground ||
        network.getState().connection !== 'wifi'
      ) {
        this.closedGateTransferCount++;
      }
    };

    const { sendBytes } = transfer;
    transfer.sendBytes = (request, bytes) => {
      countIfGateIsClosed();
      return sendBytes(request, bytes);
    };

    const putFile = transfer.putFile.bind(transfer);
    transfer.putFile = async request => {
      const captureId = request.headers.key;
      if (!process.isKilled) {
        countIfGateIsClosed();
        this.duplicateCount += Number(this.confirmedIds.has(captureId));
      }
      const response = await putFile(request);
      if (response.etag !== null || response.status === 412) {
        // The timer of a killed process never fires.
        clock.setTimeout(() => this.confirmedIds.add(captureId), 0);
      }
      return response;
    };
  }
}
