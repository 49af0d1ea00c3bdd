import { StyleSheet, View } from "react-native";
import Copy from "./Copy";

const Section = ({ title, children }) => (
  <View style={styles.section}>
    <Copy look="section" role="heading" aria-level={2}>
      {title}
    </Copy>
    {children}
  </View>
);

export default Section;

const styles = StyleSheet.create({ section: { gap: 10, marginTop: 12 } });
