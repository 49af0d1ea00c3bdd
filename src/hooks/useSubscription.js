import { useCallback, useEffect, useRef, useState } from "react";
import { Linking } from "react-native";
import { useDispatch } from "react-redux";
import {
  loadOffer,
  manageSubscription,
  purchasePlan,
  restorePurchase,
} from "@redux/thunks/billingThunks";

const PURCHASE_PROBLEMS = {
  cancelled:
    "The purchase was cancelled, so you are still on the free plan. You can try again at any time.",
  pending:
    "The purchase is waiting for approval, so you are still on the free plan. Once it is approved, tap Restore.",
  failed:
    "The purchase failed, so you are still on the free plan. Please try again.",
  unsaved:
    "The purchase went through, but could not be saved on this device. Tap Restore to try again.",
};

const STORAGE_FAILED =
  "This device's storage failed, and your plan is unchanged. If it is full, free some space and try again.";

const UNREACHABLE =
  "Billing could not be reached, and your plan is unchanged. Please try again.";

/**
 * The Paywall's calls to billing. One runs at a time, so a double tap buys once.
 * `message` is what the last one has to say, as `{ text, isProblem }`.
 */
export const useSubscription = (onUnlocked) => {
  const dispatch = useDispatch();
  const [offer, setOffer] = useState(null);
  const [message, setMessage] = useState(null);
  const [isBusy, setIsBusy] = useState(true);
  const isRunning = useRef(false);

  const run = useCallback(async (call, explain = () => UNREACHABLE) => {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsBusy(true);
    setMessage(null);
    await call().catch((error) =>
      setMessage({
        text: error.code === "storage" ? STORAGE_FAILED : explain(error),
        isProblem: true,
      }),
    );
    isRunning.current = false;
    setIsBusy(false);
  }, []);

  const loadPlans = useCallback(
    () => run(async () => setOffer(await dispatch(loadOffer()))),
    [dispatch, run],
  );

  useEffect(() => {
    loadPlans();
  }, [loadPlans]);

  return {
    offer,
    message,
    isBusy,
    loadPlans,
    purchase: (planId) =>
      run(
        () => dispatch(purchasePlan(planId)).then(onUnlocked),
        ({ code }) => PURCHASE_PROBLEMS[code] ?? PURCHASE_PROBLEMS.failed,
      ),
    restore: () =>
      run(async () => {
        if (await dispatch(restorePurchase())) onUnlocked();
        else
          setMessage({ text: "There is no active subscription to restore." });
      }),
    manage: () =>
      run(async () => {
        const { explanation } = (await dispatch(manageSubscription())) ?? {};
        if (explanation) setMessage({ text: explanation });
      }),
    openLink: (url) =>
      run(
        async () => Linking.openURL(url),
        () => `That page could not be opened. It is at ${url}`,
      ),
  };
};
