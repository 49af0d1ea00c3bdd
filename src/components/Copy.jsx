import { StyleSheet, Text } from "react-native";
import { typeStyles } from "@assets/theme";

const Copy = ({ look = "body", style, ...props }) => (
  <Text style={style ? [styles[look], style] : styles[look]} {...props} />
);

export default Copy;

const styles = StyleSheet.create(typeStyles);
