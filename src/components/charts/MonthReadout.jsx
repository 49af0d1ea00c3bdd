import { memo } from "react";
import { View } from "react-native";
import { themedStyles } from "@assets/theme";
import { useColumn } from "@utils/useColumn";
import StyledText from "../StyledText";
import TouchTarget from "../TouchTarget";
import ReadoutValue from "./ReadoutValue";
import SteadyBox from "./SteadyBox";

const POINTS = { held: "Points held", price: "Trip cost", gap: "Gap" };
const COSTS = {
  inflation: "Inflation",
  devaluation: "Devaluation",
  total: "Cost of waiting",
};

const HALVES = ["inflation", "devaluation"];

const MonthReadout = ({ hasCosts, onPress }) => {
  const styles = useStyles();
  const { fitsPairs } = useColumn();
  const cellStyle = (at) => (at % 3 === 2 ? styles.last : styles.third);
  return (
    <SteadyBox>
      <TouchTarget onPress={onPress} style={styles.readout}>
        <View style={styles.line}>
          <ReadoutValue pick={({ month }) => `In ${month}`} />
          <StyledText look="caption">Drag the chart for any month</StyledText>
        </View>
        {Object.entries({ ...POINTS, ...(hasCosts && COSTS) }).map(
          ([key, label], at) => (
            <View key={key} style={fitsPairs ? cellStyle(at) : styles.line}>
              <StyledText
                look="caption"
                color={HALVES.includes(key) ? key : undefined}
              >
                {label}
              </StyledText>
              <ReadoutValue pick={(words) => words[key]} />
            </View>
          ),
        )}
        <ReadoutValue
          look="tag"
          style={styles.remarks}
          pick={({ remarks }) => remarks.join("\n")}
        />
      </TouchTarget>
    </SteadyBox>
  );
};

export default memo(MonthReadout);

const useStyles = themedStyles((colors) => ({
  readout: {
    flexDirection: "row",
    flexWrap: "wrap",
    rowGap: 4,
    paddingTop: 8,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
  line: {
    width: "100%",
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: 8,
  },
  third: { width: "30%" },
  last: { width: "40%" },
  remarks: { width: "100%" },
}));
