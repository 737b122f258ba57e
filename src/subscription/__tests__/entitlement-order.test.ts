import * as fc from 'fast-check';
import { resetAllStores } from 'zustand';

import { createFakeServices } from '@tests/support/fake-services';
import { ACTIVE_ANSWER, INACTIVE_ANSWER } from '@tests/support/subscription-builders';

import { purchaseProduct, refreshEntitlement, restorePurchases } from '../entitlement-actions';
import { getIsPro } from '../entitlement-store';

/** Every query predates the purchase, and scheduler chooses the order of the answers. */
function createScheduledServices(scheduler) {
  const scheduleAnswer = (answer) => () => scheduler.schedule(Promise.resolve(answer));
  return {
    billing: {
      ...createFakeServices().billing,
      getEntitlement: scheduleAnswer(INACTIVE_ANSWER),
      restore: scheduleAnswer(INACTIVE_ANSWER),
      purchase: scheduleAnswer({ type: 'purchased', entitlement: ACTIVE_ANSWER }),
    },
    connectivity: { isOnline: scheduleAnswer(true) },
  };
}

function purchaseAnnualPlan(services) {
  return purchaseProduct(services, 'app.evenbench.pro.annual');
}

test('keeps a purchase for any order of overlapping requests and their answers', async () => {
  const requests = [refreshEntitlement, refreshEntitlement, restorePurchases, purchaseAnnualPlan];
  const requestOrder = fc.shuffledSubarray(requests, { minLength: requests.length });
  const property = fc.asyncProperty(fc.scheduler(), requestOrder, async (scheduler, order) => {
    resetAllStores();
    const services = createScheduledServices(scheduler);

    await scheduler.waitFor(Promise.all(order.map((sendRequest) => sendRequest(services))));

    expect(getIsPro()).toBe(true);
  });

  await fc.assert(property, { seed: 1, numRuns: 200 });
});
