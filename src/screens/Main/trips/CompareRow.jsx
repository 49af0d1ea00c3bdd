import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import TableRow from "@components/TableRow";
import routes from "@config/routes";
import { answerCells, compareRow, summarisePlan } from "@core";
import { useFocusedSelector } from "@hooks/useFocusedSelector";
import { selectPlan } from "@redux/selectors";

export const COMPARE_COLUMNS = [
  { title: "Trip", share: 5 },
  { title: "Earliest month", share: 5 },
  { title: "Wait costs", share: 4 },
];

const cellsOf = (trip, plan) => {
  if (!plan)
    return [{ text: trip.name }, { text: "Missing currency" }, { text: "–" }];
  const { cashVerdict, answers } = compareRow(plan);
  return [{ text: trip.name, detail: cashVerdict }, ...answerCells(answers)];
};

const CompareRow = ({ trip }) => {
  const navigation = useNavigation();
  const plan = useFocusedSelector(selectPlan, trip.id);
  return (
    <TableRow
      columns={COMPARE_COLUMNS}
      cells={cellsOf(trip, plan)}
      remark={plan && summarisePlan(plan).conditions.join(" ")}
      onPress={() =>
        navigation.navigate(routes.tripResult, { tripId: trip.id })
      }
    />
  );
};

export default memo(CompareRow);
