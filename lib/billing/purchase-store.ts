import { isEqual } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';

import type { Billing, BillingError, BillingResult, Purchase } from '@/lib/services';
import type { PersistentStore } from '@/lib/storage/persistent-store';

import { FREE_ENTITLEMENT, type Entitlement } from './entitlement';

export const BILLING_TIMEOUT_MS = 30_000;

export type PurchaseOperation = 'purchasing' | 'restoring';
export type PurchaseStatus = 'idle' | PurchaseOperation | 'timedOut' | BillingError;

export interface PurchaseState {
  /** The latest operation or its failure. A success returns to `idle` and sets the entitlement. */
  status: PurchaseStatus;
  /** The localized price, or null until it loads. */
  price: string | null;
  /** Also clears the previous failure, or reports an unavailable store. */
  loadPrice: () => Promise<void>;
  purchase: () => Promise<void>;
  restore: () => Promise<void>;
}

function isOperationRunning(status: PurchaseStatus): status is PurchaseOperation {
  return status === 'purchasing' || status === 'restoring';
}

/** Runs purchases, and keeps `entitlementStore` in line with the App Store from launch onward. */
export function createPurchaseStore(
  billing: Billing,
  entitlementStore: PersistentStore<Entitlement>,
) {
  let latestOperationId = 0;
  let latestRecordId = 0;

  function saveEntitlement(purchase: Purchase | null): void {
    const entitlement = purchase
      ? { pro: true, transactionId: purchase.transactionId, purchasedAt: purchase.purchasedAt }
      : FREE_ENTITLEMENT;
    const { value, save } = entitlementStore.getState();
    if (!isEqual(value, entitlement)) void save(entitlement);
    if (purchase) store.setState({ status: 'idle' });
  }

  async function reconcileEntitlement(): Promise<void> {
    const recordId = ++latestRecordId;
    const record = await billing.getPurchase();
    if (recordId !== latestRecordId || record === 'unknown') return;
    saveEntitlement(record === 'revoked' ? null : record);
  }

  /** The timeout only changes `status`: a result that arrives after it still applies. */
  async function runOperation(operation: PurchaseOperation, request: () => Promise<BillingResult>) {
    if (isOperationRunning(store.getState().status)) return;
    const operationId = ++latestOperationId;
    const setStatus = (status: PurchaseStatus) => {
      if (operationId === latestOperationId) store.setState({ status });
    };

    setStatus(operation);
    const timeout = setTimeout(() => setStatus('timedOut'), BILLING_TIMEOUT_MS);
    const result = await request();
    clearTimeout(timeout);

    if (result.ok) {
      latestRecordId++;
      saveEntitlement(result);
    } else {
      setStatus(result.error);
    }
  }

  const store = createStore<PurchaseState>((set, get) => ({
    status: 'idle',
    price: null,
    loadPrice: async () => {
      const { status } = get();
      if (!isOperationRunning(status) && status !== 'pending') set({ status: 'idle' });
      try {
        set({ price: await billing.getPrice() });
      } catch {
        if (get().status === 'idle') set({ status: 'unavailable' });
      }
    },
    purchase: () => runOperation('purchasing', billing.purchasePro),
    restore: () => runOperation('restoring', billing.restore),
  }));

  billing.subscribe(() => void reconcileEntitlement());
  void reconcileEntitlement();
  return store;
}
