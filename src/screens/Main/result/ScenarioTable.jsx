import { View } from "react-native";
import TableRow from "@components/TableRow";
import { summarisePlan } from "@core";

const COLUMNS = [
  { title: "If", share: 5 },
  { title: "Month", share: 3 },
  { title: "Wait costs", share: 3 },
];

/** The plan as it stands, then each `{ label, detail, plan }` rerun of it. */
const ScenarioTable = ({ plan, scenarios, onOpen }) => (
  <View>
    <TableRow columns={COLUMNS} />
    {[
      { label: "As it stands", detail: "your figures", plan },
      ...scenarios,
    ].map((scenario, at) => {
      const [month, cost] = summarisePlan(scenario.plan).totals;
      const cells = [
        { text: scenario.label, detail: scenario.detail },
        { text: month.value, detail: month.caption },
        {
          text: cost.value,
          detail: scenario.plan.booking?.waitingCostUsd < 0 && "a gain",
        },
      ];
      return (
        <TableRow
          key={at}
          columns={COLUMNS}
          cells={cells}
          isMarked={at === 0}
          onPress={() => onOpen(scenario)}
        />
      );
    })}
  </View>
);

export default ScenarioTable;
