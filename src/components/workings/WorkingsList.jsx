import { useCallback, useRef } from "react";
import Scroll from "../frames/Scroll";
import WorkingsHeading from "./WorkingsHeading";
import WorkingsRow from "./WorkingsRow";

const ROOM_ABOVE_ROW = 56;

/** The core's workings under their section titles, opened at the row `rowId`. */
const WorkingsList = ({ rows, rowId, intro, onEdit, onUpdateBalance }) => {
  const scroll = useRef(null);
  const hasScrolled = useRef(false);

  const handleFound = useCallback(({ nativeEvent }) => {
    if (hasScrolled.current) return;
    hasScrolled.current = true;
    scroll.current?.scrollTo({
      y: Math.max(0, nativeEvent.layout.y - ROOM_ABOVE_ROW),
      animated: false,
    });
  }, []);

  // One flat list, so that a row's position is measured from the top of the page.
  const items = rows.flatMap((row, at) => [
    row.section !== rows[at - 1]?.section && (
      <WorkingsHeading key={row.section} title={row.section} />
    ),
    <WorkingsRow
      key={row.id}
      {...row}
      onFound={row.id === rowId ? handleFound : undefined}
      onEdit={onEdit}
      onUpdateBalance={onUpdateBalance}
    />,
  ]);

  return (
    <Scroll ref={scroll}>
      {intro}
      {items}
    </Scroll>
  );
};

export default WorkingsList;
