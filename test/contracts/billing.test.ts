import { expect, it, vi } from 'vitest';

import { createStandInBilling, STAND_IN_PRICE, STAND_IN_PURCHASE } from '@/dev/stand-ins/billing';
import { createBilling } from '@/lib/platform/billing';

import { describeContract } from './describe-contract';
import { createFakeStoreModule, PRO_TRANSACTION } from './fakes/store-module';

const STORE_ERRORS = ['cancelled', 'failed', 'unavailable'] as const;

describeContract(
  'Billing',
  {
    production: (switches) =>
      createBilling(createFakeStoreModule(switches), PRO_TRANSACTION.productId),
    standIn: createStandInBilling,
  },
  (setUp) => {
    it("returns the store's price unchanged", async () => {
      const [billing] = setUp();
      expect(await billing.getPrice()).toBe(STAND_IN_PRICE);
    });

    it('has no price and reports no revocation while the store is unavailable', async () => {
      const [billing] = setUp({ purchaseOutcome: 'unavailable', storeRecord: 'purchased' });
      await expect(billing.getPrice()).rejects.toThrow();
      expect(await billing.getPurchase()).not.toBe('revoked');
    });

    it('records a successful purchase', async () => {
      const [billing] = setUp();
      expect(await billing.purchasePro()).toEqual({ ok: true, ...STAND_IN_PURCHASE });
      expect(await billing.getPurchase()).toEqual(STAND_IN_PURCHASE);
    });

    it.each(STORE_ERRORS)('records nothing when a purchase is %s', async (error) => {
      const [billing] = setUp({ purchaseOutcome: error });
      expect(await billing.purchasePro()).toEqual({ ok: false, error });
      expect(await billing.getPurchase()).toBe('unknown');
    });

    it('reports the later approval of a pending purchase', async () => {
      const [billing, switches] = setUp({ purchaseOutcome: 'pending' });
      const onChange = vi.fn();
      billing.subscribe(onChange);
      expect(await billing.purchasePro()).toEqual({ ok: false, error: 'pending' });

      switches.setState({ storeRecord: 'purchased' });
      expect(onChange).toHaveBeenCalledOnce();
      expect(await billing.getPurchase()).toEqual(STAND_IN_PURCHASE);
    });

    it('reports a refund to current subscribers only', () => {
      const [billing, switches] = setUp({ storeRecord: 'purchased' });
      const [currentListener, removedListener] = [vi.fn(), vi.fn()];
      billing.subscribe(currentListener);
      const unsubscribe = billing.subscribe(removedListener);
      unsubscribe();

      switches.setState({ storeRecord: 'revoked' });
      expect(currentListener).toHaveBeenCalledOnce();
      expect(removedListener).not.toHaveBeenCalled();
    });

    it('finds a refund that was made while the app was closed', async () => {
      const [billing] = setUp({ storeRecord: 'revoked' });
      expect(await billing.getPurchase()).toBe('revoked');
    });

    it('restores an earlier purchase', async () => {
      const [billing] = setUp({ storeRecord: 'purchased' });
      expect(await billing.restore()).toEqual({ ok: true, ...STAND_IN_PURCHASE });
    });

    it.each(['none', 'revoked'] as const)('restores nothing from %s', async (storeRecord) => {
      const [billing] = setUp({ storeRecord });
      expect(await billing.restore()).toEqual({ ok: false, error: 'notPurchased' });
    });

    it.each(STORE_ERRORS)('reports a restore that is %s', async (error) => {
      const [billing] = setUp({ purchaseOutcome: error });
      expect(await billing.restore()).toEqual({ ok: false, error });
    });
  },
);
