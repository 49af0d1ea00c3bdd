// In a browser only the sheet needs the gesture and animation libraries, so they load with it.
export { View as default } from "react-native";
