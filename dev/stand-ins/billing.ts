import { subscribeToSwitch, type SwitchesStore } from '@/dev/stand-ins/switches-store';
import type { Billing, BillingResult, Purchase } from '@/lib/services';

export const STAND_IN_PRICE = '$4.99';
export const STAND_IN_PURCHASE: Readonly<Purchase> = {
  transactionId: 'stand-in-transaction',
  purchasedAt: '2026-01-01T00:00:00.000Z',
};

function waitForever(): Promise<never> {
  return new Promise(() => {});
}

/** `restore` shares the `purchaseOutcome` switch, except that it is never pending. */
export function createStandInBilling(store: SwitchesStore): Billing {
  const isUnavailable = () => store.getState().purchaseOutcome === 'unavailable';

  function readRecord(): BillingResult {
    return store.getState().storeRecord === 'purchased'
      ? { ok: true, ...STAND_IN_PURCHASE }
      : { ok: false, error: 'notPurchased' };
  }

  return {
    getPrice: () =>
      isUnavailable()
        ? Promise.reject(new Error('The store is unreachable: purchaseOutcome is "unavailable".'))
        : Promise.resolve(STAND_IN_PRICE),

    purchasePro: async () => {
      const { purchaseOutcome } = store.getState();
      if (purchaseOutcome === 'hang') return waitForever();
      if (purchaseOutcome !== 'success') return { ok: false, error: purchaseOutcome };
      store.setState({ storeRecord: 'purchased' });
      return readRecord();
    },

    restore: async () => {
      const { purchaseOutcome } = store.getState();
      if (purchaseOutcome === 'hang') return waitForever();
      if (purchaseOutcome === 'success' || purchaseOutcome === 'pending') return readRecord();
      return { ok: false, error: purchaseOutcome };
    },

    getPurchase: () => {
      const { storeRecord } = store.getState();
      if (isUnavailable() || storeRecord === 'none') return Promise.resolve('unknown');
      return Promise.resolve(storeRecord === 'revoked' ? 'revoked' : STAND_IN_PURCHASE);
    },

    subscribe: (onChange) => subscribeToSwitch(store, 'storeRecord', () => onChange()),
  };
}
