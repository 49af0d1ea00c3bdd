import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { useRef, useState } from "react";
import { StatusBar, View } from "react-native";
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from "react-native-safe-area-context";
import palettes from "@assets/colors";
import { themedStyles, useColors } from "@assets/theme";
import DeviceRoot from "@components/frames/DeviceRoot";
import Dialog from "@components/frames/Dialog";
import TapShield from "@components/frames/TapShield";
import Toasts from "@components/frames/Toasts";
import { DialogContext, useDialogHost } from "@hooks/useDialog";
import { useLifecycle } from "@hooks/useLifecycle";
import { WIDEST_COLUMN } from "@utils/display";
import { isBrowserBack, linking } from "./addresses";
import RootStack from "./RootStack";

const AppFrame = () => {
  const colors = useColors();
  const styles = useStyles();
  const stage = useLifecycle();
  const { ask, question, answer } = useDialogHost();

  const dismissDialog = useRef(null);
  dismissDialog.current = question && answer;
  // The browser's Back closes an open dialog, and not the screen under it.
  const [screenListeners] = useState({
    beforeRemove: (event) => {
      if (!dismissDialog.current || !isBrowserBack()) return;
      event.preventDefault();
      dismissDialog.current();
    },
  });

  return (
    <DeviceRoot style={styles.window}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar
          barStyle={colors === palettes.dark ? "light-content" : "dark-content"}
        />
        <DialogContext value={ask}>
          <View style={styles.column} aria-hidden={Boolean(question)}>
            {stage !== "loading" && (
              <NavigationContainer
                theme={{
                  ...DefaultTheme,
                  colors: { ...DefaultTheme.colors, background: colors.page },
                }}
                linking={linking}
                documentTitle={{ enabled: false }}
              >
                <RootStack
                  isFirstRun={stage === "firstRun"}
                  screenListeners={screenListeners}
                />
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

export default AppFrame;

const useStyles = themedStyles((colors) => ({
  window: { flex: 1, backgroundColor: colors.backdrop },
  column: {
    flex: 1,
    width: "100%",
    maxWidth: WIDEST_COLUMN,
    alignSelf: "center",
    overflow: "hidden",
    backgroundColor: colors.page,
  },
}));
