import { checkClock } from "../slices/clockSlice";
import { saving } from "../slices/recordsSlice";

const storeEntitlement = saving((data, entitlement, { now }) => {
  if (entitlement) return { entitlement };
  return data.entitlement.isPro
    ? { entitlement: { isPro: false, plan: "none", lastCheckedAt: now } }
    : {};
});

export const loadOffer =
  () =>
  async (dispatch, getState, { billing }) => ({
    plans: await billing.getPlans(),
    isSandbox: Boolean(billing.isSandbox),
  });

const keep = async (dispatch, entitlement, options) => {
  dispatch(checkClock());
  // Billing is the authority on this collection, so no unreadable copy is worth asking about.
  await dispatch(
    storeEntitlement(entitlement, { overUnreadable: true, ...options }),
  );
};

export const purchasePlan =
  (planId) =>
  async (dispatch, getState, { billing }) => {
    const entitlement = await billing.purchase(planId);
    await keep(dispatch, entitlement).catch((error) => {
      throw Object.assign(error, { code: "unsaved" });
    });
  };

/** Resolves to whether there is a subscription. If billing is unreachable it rejects, and the stored one stands. */
export const restorePurchase =
  (options) =>
  async (dispatch, getState, { billing }) => {
    const entitlement = await billing.restore();
    await keep(dispatch, entitlement, options);
    return Boolean(entitlement);
  };

export const manageSubscription =
  () =>
  (dispatch, getState, { billing }) =>
    billing.openManage();
