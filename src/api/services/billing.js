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

/**
 * BillingService: a local sandbox that charges nothing. A store's version replaces this file.
 *
 * - `getPlans()` resolves to `{ id, title, priceText, trialEligible, trialDays }` for each plan.
 * - `purchase(planId)` resolves to an entitlement, or rejects with an error whose
 *   `code` is "cancelled", "pending" or "failed".
 * - `restore()` resolves to the current entitlement or null, and rejects when billing cannot
 *   be reached. It also runs at launch, so it must not prompt.
 * - `openManage()` opens the store's subscription page.
 */
export const openBilling = ({ storage, readClock }) => {
  const readLastPurchase = async () =>
    readDocument("entitlement", await storage.getItem(SANDBOX_BILLING_KEY));
  const isTrialEligible = async () =>
    (await readLastPurchase()).value?.plan === "none";

  return {
    isSandbox: true,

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
      try {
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
        await storage.setItem(SANDBOX_BILLING_KEY, text);
        return value;
      } catch (error) {
        throw refusal(error.message, "failed");
      }
    },

    restore: async () => {
      const { now } = readClock();
      const { value } = await readLastPurchase();
      if (!value)
        throw refusal("The sandbox's purchase record is damaged.", "failed");
      return isProAt(value, now) ? { ...value, lastCheckedAt: now } : null;
    },

    openManage: openSubscriptionPage,
  };
};
