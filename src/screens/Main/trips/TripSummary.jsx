import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { verdictTones } from "@assets/theme";
import Card from "@components/cards/Card";
import Pill from "@components/cards/Pill";
import PlanTotals from "@components/cards/PlanTotals";
import ProgressBar from "@components/cards/ProgressBar";
import StyledText from "@components/StyledText";
import WrappingRow from "@components/WrappingRow";
import routes from "@config/routes";
import { summarisePlan, tellHolding } from "@core";
import { useFocusedSelector } from "@hooks/useFocusedSelector";
import { selectPlan } from "@redux/selectors";
import { useColumn } from "@utils/useColumn";
import { useMissingData } from "../storage/useMissingData";

const TripSummary = ({ trip }) => {
  const navigation = useNavigation();
  const { fitsPairs } = useColumn();
  const plan = useFocusedSelector(selectPlan, trip.id);
  const unloaded = useMissingData("currencies");
  const summary = plan && summarisePlan(plan);
  const holding = plan && tellHolding(plan);

  return (
    <Card
      onPress={() =>
        navigation.navigate(routes.tripResult, { tripId: trip.id })
      }
    >
      <WrappingRow spread>
        <StyledText look="title" style={styles.name}>
          {trip.name}
        </StyledText>
        {plan ? (
          <Pill
            text={summary.verdict}
            tone={verdictTones[summary.verdictKind]}
          />
        ) : (
          <Pill text={unloaded?.title ?? "Missing currency"} tone="danger" />
        )}
      </WrappingRow>
      {plan && (
        <>
          <PlanTotals figures={summary.totals} isStacked={!fitsPairs} />
          <View style={styles.progress}>
            <ProgressBar share={summary.progress.share} />
            <StyledText look="caption">{`${summary.progress.text} · ${plan.account.name}`}</StyledText>
          </View>
          {summary.conditions.length > 0 && (
            <StyledText look="label">{summary.conditions.join(" ")}</StyledText>
          )}
          {summary.nextDate && !summary.conditions.length && (
            <StyledText look="label">{summary.nextDate}</StyledText>
          )}
          {holding && (
            <StyledText look="caption">
              {`Worth holding. ${holding.reason} ${holding.against}`.trim()}
            </StyledText>
          )}
        </>
      )}
      {!plan && !unloaded && (
        <StyledText look="muted">Open it to pick another.</StyledText>
      )}
    </Card>
  );
};

export default memo(TripSummary);

const styles = StyleSheet.create({
  name: { flexShrink: 1 },
  progress: { gap: 4 },
});
