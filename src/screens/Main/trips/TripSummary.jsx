import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { StyleSheet } from "react-native";
import { verdictTones } from "@assets/theme";
import Card from "@components/cards/Card";
import Pill from "@components/cards/Pill";
import PlanTotals from "@components/cards/PlanTotals";
import StyledText from "@components/StyledText";
import WrappingRow from "@components/WrappingRow";
import routes from "@config/routes";
import { summarisePlan, tellHolding, tellSharedPoints } from "@core";
import { useFocusedSelector } from "@hooks/useFocusedSelector";
import { selectPlan } from "@redux/selectors";
import { useColumn } from "@utils/useColumn";

/** A trip in the list, or one column of Compare when `comparedWith` holds the trips beside it. */
const TripSummary = ({ trip, comparedWith, isHalf }) => {
  const navigation = useNavigation();
  const { fitsPairs } = useColumn();
  const plan = useFocusedSelector(selectPlan, trip.id);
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
      <StyledText look="title">{trip.name}</StyledText>
      {plan ? (
        <>
          <StyledText look="caption" style={styles.currency}>
            {plan.inputs.currencyName}
          </StyledText>
          <PlanTotals
            figures={summary.totals}
            isStacked={isHalf || !fitsPairs}
          />
          <WrappingRow>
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
          </WrappingRow>
          {holding && !comparedWith && (
            <StyledText look="caption">
              {`${holding.reason} ${holding.against}`.trim()}
            </StyledText>
          )}
          {shared && <StyledText look="caption">{shared}</StyledText>}
        </>
      ) : (
        <>
          <WrappingRow>
            <Pill text="Missing currency" tone="danger" />
          </WrappingRow>
          <StyledText look="muted">Open it to pick another.</StyledText>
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
