import { useMemo } from "react";
import StyledText from "@components/StyledText";
import WorkingsList from "@components/workings/WorkingsList";
import PinnedTotals from "./PinnedTotals";
import { useDraft } from "./useDraft";
import { useRowsInView } from "./useRowsInView";
import { useSteadyRows } from "./useSteadyRows";

/**
 * The workings of the record `id`, with its assumptions edited in place. `subject` is
 * `{ noun, collection, selector, tell }`: `tell` turns what the selector gives into `totals`,
 * the `assumptions`, and `readSums(count)`, which makes that many of the rows after them.
 */
const DraftedWorkings = ({ subject, id, ...list }) => {
  const { noun, collection, selector, tell } = subject;
  const { drafted, typedField, editor } = useDraft(collection, id, selector);
  const told = useMemo(() => drafted && tell(drafted), [drafted, tell]);
  const intro = useMemo(
    () => (
      <StyledText look="muted">{`Edits here change your real ${noun}.`}</StyledText>
    ),
    [noun],
  );
  const assumptions = useSteadyRows(told?.assumptions, typedField);
  const { drawn, onRowsLayout, onScroll } = useRowsInView(told?.readSums);
  if (!told) return null;

  return (
    <>
      <PinnedTotals figures={told.totals} />
      <WorkingsList
        {...list}
        rows={assumptions}
        sums={drawn}
        onSumsLayout={onRowsLayout}
        onScroll={onScroll}
        intro={intro}
        editor={editor}
      />
    </>
  );
};

export default DraftedWorkings;
