import { StyleSheet, View } from "react-native";
import { verdictTones } from "@assets/theme";
import Pill from "@components/cards/Pill";
import SplitBar from "@components/cards/SplitBar";
import StatTile from "@components/cards/StatTile";
import SideBySide from "@components/SideBySide";
import StyledText from "@components/StyledText";
import TouchTarget from "@components/TouchTarget";
import {
  cashFigures,
  cautiousPlan,
  labelVerdict,
  pointsFigures,
  tellHalves,
  tellWaitCondition,
} from "@core";
import LogActivityButton from "../balances/LogActivityButton";

const FITS_BESIDE_PILL = 80;

/** The answer: its two figures, the split of the cost, and the verdict with the facts that `lead`. */
const Headline = ({ plan, lead, onOpen }) => {
  const verdict = labelVerdict(plan);
  const cash = cashFigures(plan);
  const halves = tellHalves(plan);
  const condition = tellWaitCondition(cautiousPlan(plan));
  const activityOf = lead.find((fact) => fact.activityOf)?.activityOf;
  const text = lead.map((fact) => fact.text).join(" ");
  const openRow = (rowId) => onOpen({ rowId });
  const hasTwoAnswers = plan.answer.lapsesFirst;

  const renderFigures = (figures, size, tone) => (
    <SideBySide>
      {figures.map(({ rowId, ...figure }) => (
        <StatTile
          key={rowId}
          size={size}
          tone={tone}
          {...figure}
          onPress={() => openRow(rowId)}
        />
      ))}
    </SideBySide>
  );

  const sentences = (
    <View style={styles.stack}>
      <TouchTarget onPress={() => onOpen(lead[0])} style={styles.verdict}>
        {!cash && (
          <Pill
            look="label"
            text={verdict.label}
            tone={verdictTones[verdict.kind]}
          />
        )}
        <StyledText
          style={text.length > FITS_BESIDE_PILL ? styles.under : styles.beside}
        >
          {text}
        </StyledText>
      </TouchTarget>
      {activityOf && <LogActivityButton currencyId={activityOf} />}
    </View>
  );

  return (
    <View style={styles.stack}>
      <StyledText
        look="muted"
        numberOfLines={2}
      >{`With ${plan.account.name} points`}</StyledText>
      {cash && renderFigures(cash, 30, "info")}
      {cash && sentences}
      {cash && (
        <StyledText look="label">If you use points all the same</StyledText>
      )}
      {renderFigures(
        pointsFigures(plan),
        cash ? 18 : 30,
        hasTwoAnswers ? "warning" : cash ? "plain" : "info",
      )}
      {halves.length > 0 && (
        <View>
          {condition && (
            <StyledText look="caption" style={styles.condition}>
              {condition}
            </StyledText>
          )}
          <SplitBar halves={halves} onOpenRow={openRow} />
        </View>
      )}
      {!cash && sentences}
    </View>
  );
};

export default Headline;

const styles = StyleSheet.create({
  stack: { gap: 8 },
  condition: { marginBottom: 4 },
  verdict: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    columnGap: 10,
    rowGap: 4,
  },
  under: { width: "100%" },
  beside: { flexGrow: 1, flexShrink: 1, flexBasis: 230 },
});
