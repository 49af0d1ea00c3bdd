import { View } from "react-native";
import ShowMoreList from "@components/ShowMoreList";
import StyledText from "@components/StyledText";
import TableRow from "@components/TableRow";
import { answerCells, compareRow, planWhatIf, whatIfsOf } from "@core";

const COLUMNS = [
  { title: "If", share: 5 },
  { title: "Month", share: 4 },
  { title: "Wait costs", share: 3 },
];

/** The plan as it stands, then rerun with one thing changed at a time. */
const WhatIfs = ({ plan, onOpen }) => {
  const renderRow = (whatIf) => {
    const { answers } = compareRow(
      whatIf.change ? planWhatIf(plan, whatIf) : plan,
    );
    const cells = [
      { text: whatIf.label, detail: whatIf.detail },
      ...answerCells(answers),
    ];
    return (
      <TableRow
        key={whatIf.label + whatIf.id}
        columns={COLUMNS}
        cells={cells}
        isMarked={!whatIf.change}
        onPress={() =>
          onOpen(
            whatIf.change
              ? { whatIfId: whatIf.id }
              : { rowId: "earliestMonth" },
          )
        }
      />
    );
  };

  return (
    <>
      <StyledText look="muted">
        Every input is an estimate. Each row changes one thing, and nothing is
        saved.
      </StyledText>
      <View>
        <TableRow columns={COLUMNS} />
        {renderRow({ label: "As it stands", detail: "your figures" })}
        <ShowMoreList
          items={whatIfsOf(plan)}
          count={12}
          noun="rows"
          renderItem={renderRow}
        />
      </View>
    </>
  );
};

export default WhatIfs;
