import { memo } from "react";
import { StyleSheet, View } from "react-native";
import StyledText from "./StyledText";

const Section = ({ title, children }) => (
  <View style={styles.section}>
    <StyledText look="section" role="heading" aria-level={2}>
      {title}
    </StyledText>
    {children}
  </View>
);

export default memo(Section);

const styles = StyleSheet.create({ section: { gap: 10, marginTop: 12 } });
