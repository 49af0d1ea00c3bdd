import { View } from "react-native";
import { themedStyles } from "@assets/theme";
import { useColumn } from "@utils/useColumn";
import StyledText from "./StyledText";
import TouchTarget from "./TouchTarget";

/**
 * A row of a table whose `columns` are `{ title, share }`. A cell is `{ text, detail }`, and
 * without cells the row is the heading. A `remark` runs under them. With large text, cells stack under their own titles.
 */
const TableRow = ({
  columns,
  cells,
  remark,
  name,
  isMarked = false,
  onPress,
}) => {
  const styles = useStyles();
  const { fitsPairs } = useColumn();
  if (!cells && !fitsPairs) return null;
  const Row = onPress ? TouchTarget : View;

  return (
    <Row
      aria-label={name}
      onPress={onPress}
      style={[styles.row, isMarked && styles.marked]}
    >
      <View style={[styles.cells, fitsPairs && styles.across]}>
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
      </View>
      {remark ? <StyledText look="tag">{remark}</StyledText> : null}
    </Row>
  );
};

export default TableRow;

const useStyles = themedStyles((colors) => ({
  row: {
    gap: 2,
    padding: 6,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  cells: { gap: 6 },
  across: { flexDirection: "row" },
  marked: { backgroundColor: colors.highlight, borderRadius: 6 },
  right: { textAlign: "right" },
}));
