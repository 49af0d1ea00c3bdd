import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Copy from "./Copy";

const Section = ({ title, onLayout, children }) => (
  <View style={styles.section} onLayout={onLayout}>
    <Copy look="section" role="heading" aria-level={2}>
      {title}
    </Copy>
    {children}
  </View>
);

export default memo(Section);

const styles = StyleSheet.create({ section: { gap: 10, marginTop: 12 } });
