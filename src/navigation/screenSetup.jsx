import { ErrorBoundary } from "react-error-boundary";
import { Crashed } from "@screens/index";

/** Props that both navigators share: no native header, and a crash stays inside its own screen. */
export const screenSetup = {
  // On iOS 26 a right swipe anywhere would go back, and take a drag along the chart with it.
  screenOptions: { headerShown: false, fullScreenGestureEnabled: false },
  screenLayout: ({ children }) => (
    <ErrorBoundary FallbackComponent={Crashed}>{children}</ErrorBoundary>
  ),
};
