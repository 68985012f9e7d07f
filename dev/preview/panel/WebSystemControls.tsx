import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import type { UserServices } from '../../../src/services/userServices';
import { fetchApi } from '../previewApi';
import { ActionButton } from './ActionButton';
import type { PhoneProps } from './PanelCard';

function OrderEditor({ user }: { user: UserServices }): ReactElement {
  const { workOrders, context } = user;
  const [selectedId, setSelectedId] = useState<string | null>(null);
  useStore(workOrders.store, state => state.revision);
  const orders = workOrders
    .getEntries()
    .map(entry => entry.order)
    .sort((first, second) => second.updatedAt - first.updatedAt);
  const selectedOrder = orders.find(({ id }) => id === selectedId) ?? orders[0];
  if (!selectedOrder) {
    return <p>This organisation has no work order to edit.</p>;
  }

  async function editOrder(): Promise<string> {
    const query = new URLSearchParams({
      orgId: context.profile.orgId,
      workOrderId: selectedOrder.id,
    });
    await fetchApi(`work-order-edit?${query}`, { method: 'POST' });
    return `The admin changed “${selectedOrder.title}”.`;
  }

  return (
    <>
      <label>
        Work order
        <select
          value={selectedOrder.id}
          onChange={event => setSelectedId(event.target.value)}
        >
          {orders.map(({ id, title }) => (
            <option key={id} value={id}>
              {title}
            </option>
          ))}
        </select>
      </label>
      <ActionButton label="Edit it on the server" onRun={editOrder} />
    </>
  );
}

export function WebSystemControls({ phone }: PhoneProps): ReactElement {
  const user = useStore(phone.services.user);
  if (!user) {
    return <p>Sign in on the phone first.</p>;
  }
  return (
    <>
      <OrderEditor user={user} />
      <ActionButton
        label="Expire the sign-in"
        onRun={() => phone.expireSignIn()}
      />
    </>
  );
}
