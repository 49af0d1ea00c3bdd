import { useEffect } from "react";
import { BackHandler, Keyboard, StyleSheet, View } from "react-native";

/** Covers the app. Not a native modal, since iOS cannot present the share sheet while one is closing. */
const Overlay = ({ label, onDismiss, children }) => {
  useEffect(() => {
    Keyboard.dismiss();
    const back = BackHandler.addEventListener("hardwareBackPress", () => {
      onDismiss();
      return true;
    });
    return () => back.remove();
  }, [onDismiss]);

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={label}
      onAccessibilityEscape={onDismiss}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </View>
  );
};

export default Overlay;
