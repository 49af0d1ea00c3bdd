import { refusal, withoutPro } from "@core";
import { selectTroubles } from "../selectors";
import { checkClock } from "../slices/clockSlice";
import { saving } from "../slices/recordsSlice";

const storeEntitlement = saving((data, { entitlement, isDamaged }, { now }) => {
  if (entitlement) return { entitlement };
  return data.entitlement.isPro || isDamaged
    ? { entitlement: withoutPro(data.entitlement, now) }
    : {};
});

export const loadOffer =
  () =>
  async (dispatch, getState, { billing }) => ({
    plans: await billing.getPlans(),
    terms: await billing.getTerms(),
  });

const keep = (entitlement, failureCode, options) => (dispatch, getState) => {
  dispatch(checkClock());
  const isDamaged = selectTroubles(getState()).entitlement === "damaged";
  // Billing is the authority on this collection, so no unreadable copy is worth asking about.
  return dispatch(
    storeEntitlement(
      { entitlement, isDamaged },
      { overUnreadable: true, ...options },
    ),
  ).catch((error) => {
    throw refusal(error.message, failureCode);
  });
};

export const purchasePlan =
  (planId) =>
  async (dispatch, getState, { billing }) =>
    dispatch(keep(await billing.purchase(planId), "unsaved"));

/** Resolves to whether there is a subscription. If billing is unreachable it rejects, and the stored one stands. */
export const restorePurchase =
  (options) =>
  async (dispatch, getState, { billing }) => {
    const entitlement = await billing.restore();
    await dispatch(keep(entitlement, "storage", options));
    return Boolean(entitlement);
  };

export const manageSubscription =
  () =>
  (dispatch, getState, { billing }) =>
    billing.openManage();
