import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { StatusBar, StyleSheet, View } from "react-native";
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from "react-native-safe-area-context";
import colors from "@assets/colors";
import DeviceRoot from "@components/frames/DeviceRoot";
import Dialog from "@components/frames/Dialog";
import TapShield from "@components/frames/TapShield";
import Toasts from "@components/frames/Toasts";
import { DialogContext, useDialogHost } from "@hooks/useDialog";
import { useLifecycle } from "@hooks/useLifecycle";
import { WIDEST_COLUMN } from "@utils/display";
import RootStack from "./RootStack";

const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.white },
};

const AppRoot = () => {
  const stage = useLifecycle();
  const { ask, question, answer } = useDialogHost();

  return (
    <DeviceRoot style={styles.window}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar barStyle="dark-content" />
        <DialogContext value={ask}>
          <View style={styles.column} aria-hidden={Boolean(question)}>
            {stage !== "loading" && (
              <NavigationContainer
                theme={THEME}
                documentTitle={{ enabled: false }}
              >
                <RootStack isFirstRun={stage === "firstRun"} />
              </NavigationContainer>
            )}
            <Toasts />
          </View>
        </DialogContext>
        {question && <Dialog question={question} onAnswer={answer} />}
        <TapShield />
      </SafeAreaProvider>
    </DeviceRoot>
  );
};

export default AppRoot;

const styles = StyleSheet.create({
  window: { flex: 1, backgroundColor: colors.paleSky },
  column: {
    flex: 1,
    width: "100%",
    maxWidth: WIDEST_COLUMN,
    alignSelf: "center",
    overflow: "hidden",
    backgroundColor: colors.white,
  },
});
