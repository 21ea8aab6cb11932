import { describe, expect, it, vi } from 'vitest';

import { createSwitchesStore } from '@/dev/stand-ins/switches-store';
import type { StoreModule, StoreTransaction } from '@/modules/store/store-module';
import { createFakeStoreModule, PRO_TRANSACTION } from '@/test/contracts/fakes/store-module';

import { createBilling } from './billing';

const REVOKED_TRANSACTION = { ...PRO_TRANSACTION, id: 'revoked', isRevoked: true };

function createBillingWith(overrides: Partial<StoreModule>) {
  const store = { ...createFakeStoreModule(createSwitchesStore()), ...overrides };
  return createBilling(store, PRO_TRANSACTION.productId);
}

describe('createBilling', () => {
  it.each<[string, StoreTransaction]>([
    ['an unverified transaction', { isVerified: false }],
    ['a revoked transaction', REVOKED_TRANSACTION],
    ['another product', { ...PRO_TRANSACTION, productId: 'test.other' }],
  ])('never unlocks for %s', async (_title, transaction) => {
    const billing = createBillingWith({
      purchaseProduct: async () => ({ status: 'success', transaction }),
      getCurrentEntitlements: async () => [transaction],
    });

    expect(await billing.purchasePro()).toEqual({ ok: false, error: 'failed' });
    expect(await billing.restore()).toEqual({ ok: false, error: 'notPurchased' });
    expect(await billing.getPurchase()).toBe('unknown');
  });

  it('does not treat an unverified latest transaction as a refund', async () => {
    const billing = createBillingWith({
      getLatestTransaction: async () => ({ isVerified: false }),
    });
    expect(await billing.getPurchase()).toBe('unknown');
  });

  it("keeps the player's own purchase when a later family-shared one is revoked", async () => {
    const billing = createBillingWith({
      getCurrentEntitlements: async () => [PRO_TRANSACTION],
      getLatestTransaction: async () => REVOKED_TRANSACTION,
    });
    expect(await billing.getPurchase()).toMatchObject({ transactionId: PRO_TRANSACTION.id });
  });

  it.each(['notAvailableInStorefront', 'productUnavailable', 'purchaseNotAllowed'] as const)(
    'reports %s as unavailable',
    async (status) => {
      const billing = createBillingWith({ purchaseProduct: async () => ({ status }) });
      expect(await billing.purchasePro()).toEqual({ ok: false, error: 'unavailable' });
    },
  );

  it('resolves when the native module rejects', async () => {
    const rejectCall = () => Promise.reject(new Error('native exception'));
    const billing = createBillingWith({
      purchaseProduct: rejectCall,
      getCurrentEntitlements: rejectCall,
    });

    expect(await billing.purchasePro()).toEqual({ ok: false, error: 'failed' });
    expect(await billing.restore()).toEqual({ ok: false, error: 'failed' });
    expect(await billing.getPurchase()).toBe('unknown');
  });

  it('prompts for credentials only from restore', async () => {
    const syncTransactions = vi.fn(async () => 'success' as const);
    const billing = createBillingWith({ syncTransactions });
    await Promise.all([billing.getPrice(), billing.getPurchase(), billing.purchasePro()]);
    expect(syncTransactions).not.toHaveBeenCalled();

    await billing.restore();
    expect(syncTransactions).toHaveBeenCalledOnce();
  });
});
