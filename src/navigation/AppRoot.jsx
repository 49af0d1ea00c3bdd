import { useColorScheme } from "react-native";
import { SchemeContext } from "@assets/theme";
import AppFrame from "./AppFrame";

/** The app, in the system's light or dark scheme. */
const AppRoot = () => (
  <SchemeContext value={useColorScheme() === "dark" ? "dark" : "light"}>
    <AppFrame />
  </SchemeContext>
);

export default AppRoot;
