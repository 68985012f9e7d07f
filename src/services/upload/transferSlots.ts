export const TRANSFER_SLOT_COUNT = 3;

export type TransferKind = 'attachment' | 'capture';

export interface TransferSlots {
  /** Runs `transfer` in the next free slot. Waiting attachments go before waiting captures. */
  runTransfer(kind: TransferKind, transfer: () => Promise<void>): Promise<void>;
}

export function createTransferSlots(): TransferSlots {
  const waitersByKind: Record<TransferKind, (() => void)[]> = {
    attachment: [],
    capture: [],
  };
  let freeCount = TRANSFER_SLOT_COUNT;

  function releaseSlot(): void {
    const startWaiter =
      waitersByKind.attachment.shift() ?? waitersByKind.capture.shift();
    if (startWaiter) {
      startWaiter();
    } else {
      freeCount++;
    }
  }

  return {
    async runTransfer(kind, transfer) {
      if (freeCount > 0) {
        freeCount--;
      } else {
        await new Promise<void>(resolve => waitersByKind[kind].push(resolve));
      }
      try {
        await transfer();
      } finally {
        releaseSlot();
      }
    },
  };
}
