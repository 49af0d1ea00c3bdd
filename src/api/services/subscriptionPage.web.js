import { refusal } from "@core";

export const openSubscriptionPage = async () => {
  throw refusal(
    "Subscriptions are managed in a phone's app store. This sandbox plan ends by itself and does not renew.",
  );
};
