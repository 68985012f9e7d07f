import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import type { WorkOrderEntry } from '../../../services/workOrders/workOrderRepository';

export interface ConflictPrompt {
  /** The conflict to show now. */
  entry: WorkOrderEntry | undefined;
  openPrompt(): void;
  closePrompt(): void;
}

/** Prompts once for each conflict that arises while the screen is visible. A closed prompt reopens only on request. */
export function useConflictPrompt(
  conflict: WorkOrderEntry | undefined,
): ConflictPrompt {
  const isFocused = useIsFocused();
  const conflictKey = conflict
    ? `${conflict.order.id}@${conflict.order.version}`
    : null;
  const [closedKey, setClosedKey] = useState<string | null>(null);
  if (!isFocused && closedKey !== conflictKey) {
    setClosedKey(conflictKey);
  }
  return {
    entry: conflictKey === closedKey ? undefined : conflict,
    openPrompt: () => setClosedKey(null),
    closePrompt: () => setClosedKey(conflictKey),
  };
}
