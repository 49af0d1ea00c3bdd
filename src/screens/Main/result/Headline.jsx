import { StyleSheet, View } from "react-native";
import { tones, verdictTones } from "@assets/theme";
import Figure from "@components/cards/Figure";
import Pill from "@components/cards/Pill";
import Copy from "@components/Copy";
import Pair from "@components/Pair";
import Tap from "@components/Tap";
import { headlineFigures, tellVerdict } from "@core";

const Headline = ({ plan, onOpenRow }) => {
  const verdict = tellVerdict(plan);

  const renderFigure = ({ rowId, ...figure }) => (
    <Figure
      key={rowId}
      size={30}
      tone={plan.lapse ? "warning" : "info"}
      {...figure}
      onPress={() => onOpenRow(rowId)}
    />
  );

  return (
    <>
      <Pair>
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
      </Pair>
      <Tap onPress={() => onOpenRow(verdict.rowId)} style={styles.verdict}>
        <Pill
          look="label"
          text={verdict.label}
          tone={verdictTones[verdict.recommendation]}
        />
        <Copy style={styles.reason}>{verdict.text}</Copy>
      </Tap>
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
