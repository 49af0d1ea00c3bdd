import { View } from "react-native";
import ShowMoreList from "@components/ShowMoreList";
import TableRow from "@components/TableRow";
import { cautiousPlan, monthTeller } from "@core";

const COLUMNS = [
  { title: "Month", share: 4 },
  { title: "Points held", share: 4 },
  { title: "Cost of waiting", share: 5 },
];

const MonthTable = ({ plan, onOpenMonth }) => {
  const tellMonth = monthTeller(cautiousPlan(plan));
  const renderMonth = (point) => {
    const words = tellMonth(point.t);
    const cells = [
      { text: words.month, detail: words.gap },
      {
        text: words.held,
        detail: `of ${words.price}`,
      },
      {
        text: words.total,
        detail: `inflation ${words.inflation}\ndevaluation ${words.devaluation}`,
      },
    ];
    return (
      <TableRow
        key={point.t}
        columns={COLUMNS}
        cells={cells}
        remark={words.remarks.join("\n")}
        name={words.spoken}
        isMarked={point.t === plan.booking?.t}
        onPress={() => onOpenMonth(point.t)}
      />
    );
  };

  return (
    <View>
      <TableRow columns={COLUMNS} />
      <ShowMoreList
        items={plan.months}
        count={Math.max(13, (plan.booking?.t ?? 0) + 2)}
        noun="months"
        renderItem={renderMonth}
      />
    </View>
  );
};

export default MonthTable;
