import { zodResolver } from '@hookform/resolvers/zod';
import {
  buildWorkOrderContent,
  workOrderContentSchema,
  type WorkOrderContent,
} from '@kerbline/contract';
import { useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { v4 as createUuid } from 'uuid';
import { findPossibleDuplicate } from '../services/workOrders/workOrderQuery';
import type { WorkOrderEntry } from '../services/workOrders/workOrderRepository';
import type { WorkOrderEditorParams } from '../types/workOrderRoutes';
import { useDraftForm, type DraftForm } from './useDraftForm';
import { useInitialPosition } from './useInitialPosition';
import { useUserServices } from './useServices';
import { useSetting } from './useSetting';
import { useWorkOrderEntries, useWorkOrderEntry } from './useWorkOrders';

const placedContentSchema = workOrderContentSchema.refine(
  content => !content.needsPlacement,
  { path: ['needsPlacement'] },
);

export interface WorkOrderEditor {
  workOrderId: string;
  draft: DraftForm<WorkOrderContent>;
  /** The form's current values. */
  content: WorkOrderContent;
  isNew: boolean;
  /** No GPS fix will fill in the position. */
  isGpsUnavailable: boolean;
  /** A nearby order that a new, moved or recategorized order may duplicate. */
  duplicate: WorkOrderEntry | undefined;
  /** Stores validated content, closes the draft and returns the order's id. */
  saveContent(content: WorkOrderContent): string;
}

export function useWorkOrderEditor({
  workOrderId,
  prefill,
}: WorkOrderEditorParams): WorkOrderEditor {
  const { workOrders } = useUserServices();
  const defaultCategory = useSetting('defaultCategory');
  const [id] = useState(() => workOrderId ?? createUuid());
  const order = useWorkOrderEntry(id)?.order;
  const entries = useWorkOrderEntries();
  // A continued draft takes no fix, because the user may have left the site.
  const usesGps = workOrderId === undefined && prefill?.lat === undefined;
  const { position, isUnavailable } = useInitialPosition(usesGps);

  const baseline = useMemo(() => {
    const gpsValues = position && {
      lat: position.lat,
      lng: position.lng,
      needsPlacement: false,
    };
    return order
      ? workOrderContentSchema.parse(order)
      : buildWorkOrderContent({
          category: defaultCategory,
          ...prefill,
          ...gpsValues,
        });
  }, [order, defaultCategory, prefill, position]);

  const isPositionRequired = !order && !prefill?.needsPlacement;
  const draft = useDraftForm(
    { form: 'editor', workOrderId: id },
    baseline,
    zodResolver(
      isPositionRequired ? placedContentSchema : workOrderContentSchema,
    ),
  );
  const content = useWatch({
    control: draft.form.control,
    compute: (values: WorkOrderContent) => ({ ...values }),
  });

  const { lat, lng, category, needsPlacement } = content;
  const isChecked =
    !needsPlacement &&
    (order?.lat !== lat || order.lng !== lng || order.category !== category);
  const duplicate = useMemo(
    () =>
      isChecked
        ? findPossibleDuplicate(entries, { id, lat, lng, category })
        : undefined,
    [isChecked, entries, id, lat, lng, category],
  );

  return {
    workOrderId: id,
    draft,
    content,
    isNew: !order,
    isGpsUnavailable: !usesGps || isUnavailable,
    duplicate,
    saveContent(validContent) {
      if (workOrders.getEntry(id)) {
        workOrders.editWorkOrder(id, validContent, draft.seenVersion);
      } else {
        workOrders.createWorkOrder(validContent, id);
      }
      draft.closeDraft();
      return id;
    },
  };
}
