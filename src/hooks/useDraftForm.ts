import {
  diffFields,
  listFields,
  type WorkOrderChanges,
} from '@kerbline/contract';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import type { DraftKey } from '../services/workOrders/workOrderDrafts';
import { useUserServices } from './useServices';

export interface DraftForm<Values extends WorkOrderChanges> {
  form: UseFormReturn<Values>;
  hasChanges: boolean;
  /** The server version that the user's changes began on; undefined for a new order. */
  seenVersion: number | undefined;
  /** Removes the draft for good. Call it after saving or discarding. */
  closeDraft(): void;
  isDraftClosed(): boolean;
}

/**
 * A form whose changes are stored as a draft on every keystroke and restored after an app kill.
 * Fields that the user has not changed follow `baseline`, which must be memoized.
 */
export function useDraftForm<Values extends WorkOrderChanges>(
  draftKey: DraftKey,
  baseline: Values,
  resolver: Resolver<Values>,
): DraftForm<Values> {
  const { drafts, getEntry } = useUserServices().workOrders;
  const [restoredDraft] = useState(() => drafts.getDraft(draftKey));
  const [seenVersion] = useState(
    () =>
      restoredDraft?.seenVersion ??
      getEntry(draftKey.workOrderId)?.order.version,
  );
  const [hasChanges, setHasChanges] = useState(restoredDraft !== undefined);
  const baselineRef = useRef(baseline);
  const isClosedRef = useRef(false);
  const form = useForm<Values>({
    resolver,
    mode: 'onChange',
    defaultValues: {
      ...baseline,
      ...restoredDraft?.values,
    } as DefaultValues<Values>,
  });

  const storeDraft = useEffectEvent((values: Values) => {
    if (isClosedRef.current) {
      return;
    }
    const changes = diffFields(baselineRef.current, values);
    const isChanged = listFields(changes).length > 0;
    setHasChanges(isChanged);
    if (isChanged) {
      drafts.saveDraft({
        ...draftKey,
        seenVersion: seenVersion ?? null,
        values: seenVersion === undefined ? values : changes,
      });
    } else {
      drafts.removeDraft(draftKey);
    }
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => storeDraft({ ...values }),
      }),
    [form],
  );

  useEffect(() => {
    if (baselineRef.current !== baseline) {
      const changes = diffFields(baselineRef.current, form.getValues());
      baselineRef.current = baseline;
      form.reset(
        { ...baseline, ...changes },
        { keepErrors: true, keepIsSubmitted: true },
      );
    }
  }, [form, baseline]);

  return {
    form,
    hasChanges,
    seenVersion,
    closeDraft() {
      isClosedRef.current = true;
      drafts.removeDraft(draftKey);
    },
    isDraftClosed: () => isClosedRef.current,
  };
}
