import { memo } from "react";
import Section from "../Section";
import WorkingsRow from "./WorkingsRow";

/** Rows under their section titles, with no wrapper, so that each is measured from the top of the page. */
const WorkingsRows = ({ rows, rowId, onFound, onTopLayout, ...handlers }) =>
  rows.flatMap((row, at) => [
    row.section !== rows[at - 1]?.section && (
      <Section
        key={`above-${row.id}`}
        title={row.section}
        onLayout={at ? undefined : onTopLayout}
      />
    ),
    <WorkingsRow
      key={row.id}
      {...row}
      {...handlers}
      onFound={row.id === rowId ? onFound : undefined}
    />,
  ]);

export default memo(WorkingsRows);
