import { StyleSheet, Text } from "react-native";
import { typeStyles } from "@assets/theme";

const StyledText = ({ look = "body", style, ...props }) => (
  <Text style={style ? [styles[look], style] : styles[look]} {...props} />
);

export default StyledText;

const styles = StyleSheet.create(typeStyles);
