import { addDays } from "date-fns/addDays";
import { addMonths } from "date-fns/addMonths";
import { isProAt, readDocument, refusal, writeDocument } from "@core";
import { SANDBOX_BILLING_KEY } from "./storedKeys";
import { openSubscriptionPage } from "./subscriptionPage";

const TRIAL_DAYS = 7;

const PLANS = [
  { id: "monthly", title: "Monthly", priceText: "$2.99 a month", months: 1 },
  { id: "yearly", title: "Yearly", priceText: "$24.99 a year", months: 12 },
];

const TERMS = {
  notice: "Purchases in this build are a sandbox. You are charged nothing.",
  renewal: "A sandbox plan runs to its end date, and does not renew.",
  links: [],
};

const blameStorage = (error) => {
  throw refusal(error.message, "storage");
};

/**
 * BillingService: a local sandbox that charges nothing. A store's version replaces this file.
 *
 * - `getPlans()` resolves to `{ id, title, priceText, trialEligible, trialDays }` for each plan.
 * - `getTerms()` resolves to `{ notice?, renewal, links }`: what the Paywall says above the
 *   plans and below them, and a `{ label, url }` for each legal page.
 * - `purchase(planId)` resolves to an entitlement, or rejects with an error whose
 *   `code` is "cancelled", "pending" or "failed".
 * - `restore()` resolves to the current entitlement or null, and rejects when billing cannot
 *   be reached. It also runs at launch, so it must not prompt.
 * - `openManage()` opens the store's subscription page, or resolves to `{ explanation }`.
 *
 * Any of them rejects with the `code` "storage" when the device's storage is what failed.
 */
export const openBilling = ({ storage, readClock }) => {
  const readLastPurchase = async () =>
    readDocument(
      "entitlement",
      await storage.getItem(SANDBOX_BILLING_KEY).catch(blameStorage),
    );
  const isTrialEligible = async () =>
    (await readLastPurchase()).value?.plan === "none";

  return {
    getTerms: async () => TERMS,

    getPlans: async () => {
      const trialEligible = await isTrialEligible();
      return PLANS.map(({ id, title, priceText }) => ({
        id,
        title,
        priceText,
        trialEligible,
        trialDays: TRIAL_DAYS,
      }));
    },

    purchase: async (planId) => {
      const { now } = readClock();
      const { months } = PLANS.find(({ id }) => id === planId);
      const { value, text } = writeDocument("entitlement", {
        isPro: true,
        plan: planId,
        expiresAt: addMonths(now, months).toISOString(),
        trialEndsAt: (await isTrialEligible())
          ? addDays(now, TRIAL_DAYS).toISOString()
          : null,
        lastCheckedAt: now,
      });
      await storage.setItem(SANDBOX_BILLING_KEY, text).catch(blameStorage);
      return value;
    },

    restore: async () => {
      const { now } = readClock();
      const { value } = await readLastPurchase();
      if (!value)
        throw refusal("The sandbox's purchase record is damaged.", "storage");
      return isProAt(value, now) ? { ...value, lastCheckedAt: now } : null;
    },

    openManage: openSubscriptionPage,
  };
};
