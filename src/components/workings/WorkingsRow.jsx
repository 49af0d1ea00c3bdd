import { memo } from "react";
import { View } from "react-native";
import { themedStyles } from "@assets/theme";
import AssumptionRow from "./AssumptionRow";
import BalanceRow from "./BalanceRow";
import SumRow from "./SumRow";

const KINDS = { input: AssumptionRow, balance: BalanceRow };

/** `onFound` is given only to the row that the user came for, which is marked and reports its place. */
const WorkingsRow = ({ id, kind, onFound, ...row }) => {
  const styles = useStyles();
  const Kind = KINDS[kind] ?? SumRow;
  return (
    <View
      testID={onFound ? `found-${id}` : undefined}
      onLayout={onFound}
      style={onFound ? [styles.row, styles.found] : styles.row}
    >
      <Kind {...row} />
    </View>
  );
};

export default memo(WorkingsRow);

const useStyles = themedStyles((colors) => ({
  row: {
    gap: 6,
    paddingVertical: 12,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  found: {
    marginHorizontal: -8,
    paddingHorizontal: 8,
    borderRadius: 10,
    backgroundColor: colors.warningWash,
  },
}));
