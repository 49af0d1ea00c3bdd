import { ErrorBoundary } from "react-error-boundary";
import { Crashed } from "@screens/index";

/** Props that both navigators share: no native header, and a crash stays inside its own screen. */
export const screenSetup = {
  screenOptions: { headerShown: false },
  screenLayout: ({ children }) => (
    <ErrorBoundary FallbackComponent={Crashed}>{children}</ErrorBoundary>
  ),
};
