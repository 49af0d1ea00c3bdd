import { StyleSheet, View } from "react-native";
import { tones, verdictTones } from "@assets/theme";
import StatTile from "@components/cards/StatTile";
import Pill from "@components/cards/Pill";
import StyledText from "@components/StyledText";
import SideBySide from "@components/SideBySide";
import TouchTarget from "@components/TouchTarget";
import { headlineFigures, tellVerdict } from "@core";

const Headline = ({ plan, onOpenRow }) => {
  const verdict = tellVerdict(plan);

  const renderFigure = ({ rowId, ...figure }) => (
    <StatTile
      key={rowId}
      size={30}
      tone={plan.lapse ? "warning" : "info"}
      {...figure}
      onPress={() => onOpenRow(rowId)}
    />
  );

  return (
    <>
      <SideBySide>
        {headlineFigures(plan).map(({ cost, ...figure }) =>
          cost ? (
            <View key={figure.rowId} style={styles.answer}>
              {renderFigure(figure)}
              <View style={styles.cost}>
                {renderFigure({ ...cost, size: 21 })}
              </View>
            </View>
          ) : (
            renderFigure(figure)
          ),
        )}
      </SideBySide>
      <TouchTarget
        onPress={() => onOpenRow(verdict.rowId)}
        style={styles.verdict}
      >
        <Pill
          look="label"
          text={verdict.label}
          tone={verdictTones[verdict.recommendation]}
        />
        <StyledText style={styles.reason}>{verdict.text}</StyledText>
      </TouchTarget>
    </>
  );
};

export default Headline;

const styles = StyleSheet.create({
  answer: {
    flexGrow: 1,
    borderRadius: 12,
    backgroundColor: tones.warning.wash,
  },
  cost: { marginTop: -12 },
  verdict: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    columnGap: 10,
    rowGap: 4,
    marginVertical: -4,
  },
  reason: { flexGrow: 1, flexShrink: 1, flexBasis: 180 },
});
