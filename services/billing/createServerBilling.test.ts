import type { AuthUser } from '../auth/AuthService';
import { createServerBilling } from './createServerBilling';

const PREMIUM = { premium: true, expiresAt: null, inTrial: false, lastCheckedAt: null };

function createBilling(user: AuthUser | null) {
  const syncApi = { getEntitlement: jest.fn(async () => PREMIUM) };
  const billing = createServerBilling({ auth: { getCurrentUser: async () => user }, syncApi });
  return { billing, syncApi };
}

it('gives a guest the free entitlement without a request', async () => {
  const { billing, syncApi } = createBilling(null);

  expect(await billing.getEntitlement()).toMatchObject({ premium: false });
  expect(syncApi.getEntitlement).not.toHaveBeenCalled();
});

it("restores the signed-in user's entitlement from the server", async () => {
  const { billing, syncApi } = createBilling({ id: 'ada', email: 'ada@example.com' });

  expect(await billing.restore()).toMatchObject({ premium: true });
  expect(syncApi.getEntitlement).toHaveBeenCalledWith('ada');
});

it('sells nothing', async () => {
  const { billing } = createBilling(null);

  expect(await billing.getProducts()).toEqual([]);
  await expect(billing.purchase('yearly')).rejects.toThrow('Product yearly is not for sale');
});
