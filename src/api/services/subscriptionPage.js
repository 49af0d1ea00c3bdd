import { Linking, Platform } from "react-native";

export const openSubscriptionPage = async () => {
  await Linking.openURL(
    Platform.select({
      ios: "https://apps.apple.com/account/subscriptions",
      android: "https://play.google.com/store/account/subscriptions",
    }),
  );
};
