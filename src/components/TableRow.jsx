import { StyleSheet, View } from "react-native";
import colors from "@assets/colors";
import { useColumn } from "@utils/useColumn";
import StyledText from "./StyledText";
import TouchTarget from "./TouchTarget";

/**
 * A row of a table whose `columns` are `{ title, share }`. A cell is `{ text, detail }`, and
 * without cells the row is the heading. With large text, cells stack under their own titles.
 */
const TableRow = ({ columns, cells, name, isMarked = false, onPress }) => {
  const { fitsPairs } = useColumn();
  if (!cells && !fitsPairs) return null;
  const Row = onPress ? TouchTarget : View;

  return (
    <Row
      aria-label={name}
      onPress={onPress}
      style={[
        styles.row,
        fitsPairs && styles.across,
        isMarked && styles.marked,
      ]}
    >
      {columns.map(({ title, share }, at) => {
        const align = fitsPairs && at > 0 && styles.right;
        const { text, detail } = cells?.[at] ?? {};
        return (
          <View key={title} style={fitsPairs && { flex: share }}>
            {!(cells && fitsPairs) && (
              <StyledText look="caption" style={align}>
                {title}
              </StyledText>
            )}
            {cells && (
              <StyledText look="label" style={align}>
                {text}
              </StyledText>
            )}
            {detail ? (
              <StyledText look="caption" style={align}>
                {detail}
              </StyledText>
            ) : null}
          </View>
        );
      })}
    </Row>
  );
};

export default TableRow;

const styles = StyleSheet.create({
  row: {
    gap: 6,
    padding: 6,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  across: { flexDirection: "row" },
  marked: { backgroundColor: colors.paleSky, borderRadius: 6 },
  right: { textAlign: "right" },
});
