export const openSubscriptionPage = async () => ({
  explanation:
    "Subscriptions are managed in a phone's app store. This sandbox plan ends by itself, so there is nothing to cancel.",
});
