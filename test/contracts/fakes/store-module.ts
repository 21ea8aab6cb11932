import { STAND_IN_PRICE, STAND_IN_PURCHASE } from '@/dev/stand-ins/billing';
import { subscribeToSwitch, type SwitchesStore } from '@/dev/stand-ins/switches-store';
import type { StoreEvents, StoreModule, VerifiedTransaction } from '@/modules/store/store-module';

import { createFakeEmitter } from './emitter';

export const PRO_TRANSACTION: VerifiedTransaction = {
  isVerified: true,
  id: STAND_IN_PURCHASE.transactionId,
  productId: 'test.pro',
  purchaseTimeS: Date.parse(STAND_IN_PURCHASE.purchasedAt) / 1000,
  isRevoked: false,
};

const STATUSES_BY_OUTCOME = {
  success: 'success',
  pending: 'pending',
  cancelled: 'userCancelled',
  unavailable: 'networkError',
  failed: 'unknownError',
  hang: new Promise<never>(() => {}),
} as const;

/** Models StoreModule.swift with the one product of PRO_TRANSACTION. */
export function createFakeStoreModule(switches: SwitchesStore): StoreModule {
  const { addListener, sendEvent } = createFakeEmitter<StoreEvents>();
  subscribeToSwitch(switches, 'storeRecord', () => sendEvent('onStoreTransactionUpdate', {}));

  async function requestStatus(productId = PRO_TRANSACTION.productId) {
    if (productId !== PRO_TRANSACTION.productId) return 'productUnavailable';
    return STATUSES_BY_OUTCOME[switches.getState().purchaseOutcome];
  }

  return {
    addListener,
    getDisplayPrice: async (productId) => {
      const status = await requestStatus(productId);
      if (status === 'networkError' || status === 'productUnavailable') throw new Error(status);
      return STAND_IN_PRICE;
    },
    purchaseProduct: async (productId) => {
      const status = await requestStatus(productId);
      if (status !== 'success') return { status };
      switches.setState({ storeRecord: 'purchased' });
      return { status, transaction: PRO_TRANSACTION };
    },
    syncTransactions: async () => {
      const status = await requestStatus();
      return status === 'pending' ? 'success' : status;
    },
    getCurrentEntitlements: async () =>
      switches.getState().storeRecord === 'purchased' ? [PRO_TRANSACTION] : [],
    getLatestTransaction: async (productId) => {
      const { storeRecord } = switches.getState();
      if (productId !== PRO_TRANSACTION.productId || storeRecord === 'none') return null;
      return { ...PRO_TRANSACTION, isRevoked: storeRecord === 'revoked' };
    },
  };
}
