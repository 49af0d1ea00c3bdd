import { StyleSheet } from "react-native";
import Button from "@components/Button";
import Notice from "@components/cards/Notice";
import StyledText from "@components/StyledText";
import WrappingRow from "@components/WrappingRow";

/** A notice with its one `action` beside it, so that it pushes little down. */
const ShortNotice = ({ text, tone = "warning", action, onPress }) => (
  <Notice tone={tone}>
    <WrappingRow style={styles.row}>
      <StyledText style={styles.text}>{text}</StyledText>
      <Button look="small" label={action} onPress={onPress} />
    </WrappingRow>
  </Notice>
);

export default ShortNotice;

const styles = StyleSheet.create({
  row: { marginVertical: -6 },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
});
