import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { StyleSheet } from "react-native";
import { verdictTones } from "@assets/theme";
import Card from "@components/cards/Card";
import Pill from "@components/cards/Pill";
import PlanTotals from "@components/cards/PlanTotals";
import Copy from "@components/Copy";
import Line from "@components/Line";
import routes from "@config/routes";
import { summarisePlan, tellHolding, tellSharedPoints } from "@core";
import { useLive } from "@hooks/useLive";
import { selectPlan } from "@redux/selectors";
import { useColumn } from "@utils/useColumn";

/** A trip in the list, or one column of Compare when `comparedWith` holds the trips beside it. */
const TripSummary = ({ trip, comparedWith, isHalf }) => {
  const navigation = useNavigation();
  const { fitsPairs } = useColumn();
  const plan = useLive(selectPlan, trip.id);
  const summary = plan && summarisePlan(plan);
  const holding = plan && tellHolding(plan);
  const shared = plan && comparedWith && tellSharedPoints(trip, comparedWith);

  return (
    <Card
      onPress={() =>
        navigation.navigate(routes.tripResult, { tripId: trip.id })
      }
      style={isHalf && styles.half}
    >
      <Copy look="title">{trip.name}</Copy>
      {plan ? (
        <>
          <Copy look="caption" style={styles.currency}>
            {plan.inputs.currencyName}
          </Copy>
          <PlanTotals
            figures={summary.totals}
            isStacked={isHalf || !fitsPairs}
          />
          <Line>
            {comparedWith && (
              <Pill
                text={summary.cashVerdict}
                tone={plan.cash.cashIsCheaper ? "warning" : "plain"}
              />
            )}
            {!comparedWith && summary.recommendation !== "hold" && (
              <Pill
                text={summary.verdict}
                tone={verdictTones[summary.recommendation]}
              />
            )}
            {holding && <Pill text="Worth holding" tone="good" />}
          </Line>
          {holding && !comparedWith && (
            <Copy look="caption">
              {`${holding.reason} ${holding.against}`.trim()}
            </Copy>
          )}
          {shared && <Copy look="caption">{shared}</Copy>}
        </>
      ) : (
        <>
          <Line>
            <Pill text="Missing currency" tone="danger" />
          </Line>
          <Copy look="muted">Open it to pick another.</Copy>
        </>
      )}
    </Card>
  );
};

export default memo(TripSummary);

const styles = StyleSheet.create({
  half: { width: "48.5%", padding: 12 },
  currency: { marginTop: -8 },
});
