import { useWatch } from "react-hook-form";
import Card from "@components/cards/Card";
import PlanTotals from "@components/cards/PlanTotals";
import StyledText from "@components/StyledText";
import { planTotals, summarisePlan, tryComing, validValues } from "@core";
import { useFocusedSelector } from "@hooks/useFocusedSelector";
import { selectPlan, selectPlanInput } from "@redux/selectors";

/** What the typed change would do to the chosen trip, before it is saved. `identify` adds which change it is. */
const ComingTrial = ({ form, definition, identify }) => {
  const typed = useWatch({ control: form.control });
  const { tripId } = typed;
  const input = useFocusedSelector(selectPlanInput);
  const plan = useFocusedSelector(selectPlan, tripId);
  if (!plan) return null;

  const values = validValues(definition, typed);
  const tried = values && tryComing({ ...input, tripId }, identify(values));
  const summary = tried && summarisePlan(tried);
  const [month, cost] = planTotals(plan);
  const now = plan.booking
    ? `${month.value}, and ${cost.value} of waiting`
    : month.value;

  return (
    <Card>
      <StyledText look="title">
        {tried ? `${plan.trip.name}, with this` : "Try it before you save"}
      </StyledText>
      {tried ? (
        <>
          <PlanTotals figures={summary.totals} />
          {summary.conditions.length > 0 && (
            <StyledText>{summary.conditions.join(" ")}</StyledText>
          )}
        </>
      ) : (
        <StyledText look="muted">{`Fill this in to see what it does to ${plan.trip.name}.`}</StyledText>
      )}
      <StyledText look="caption">{`As saved now: ${now}.`}</StyledText>
    </Card>
  );
};

export default ComingTrial;
