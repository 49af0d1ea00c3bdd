import { Fragment, memo } from "react";
import Section from "../Section";
import ShowMoreList from "../ShowMoreList";
import WorkingsRow from "./WorkingsRow";

// Only hundreds of dated changes or earlier trips make a section longer.
const ROWS_AT_FIRST = 30;

const sectionsOf = (rows) => {
  const sections = [];
  const timesSeen = {};
  rows.forEach((row, at) => {
    const title = row.section;
    if (title !== rows[at - 1]?.section) {
      timesSeen[title] = (timesSeen[title] ?? 0) + 1;
      sections.push({ key: `${title}-${timesSeen[title]}`, title, items: [] });
    }
    sections[sections.length - 1].items.push(row);
  });
  return sections;
};

/** Rows under their section titles, with no wrapper, so that each is measured from the top of the list. */
const WorkingsRows = ({ rows, rowId, onFound, ...handlers }) => {
  const renderRow = (row) => (
    <WorkingsRow
      key={row.id}
      {...row}
      {...handlers}
      onFound={row.id === rowId ? onFound : undefined}
    />
  );
  return sectionsOf(rows).map(({ key, title, items }) => (
    <Fragment key={key}>
      <Section title={title} />
      <ShowMoreList
        items={items}
        count={Math.max(
          ROWS_AT_FIRST,
          items.findIndex(({ id }) => id === rowId) + 1,
        )}
        noun={`rows of ${title}`}
        renderItem={renderRow}
      />
    </Fragment>
  ));
};

export default memo(WorkingsRows);
