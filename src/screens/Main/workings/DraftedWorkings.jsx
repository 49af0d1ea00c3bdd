import { useMemo } from "react";
import StyledText from "@components/StyledText";
import WorkingsList from "@components/workings/WorkingsList";
import PinnedTotals from "./PinnedTotals";
import { useDraft } from "./useDraft";

/**
 * The workings of the record `id`, with its assumptions edited in place. `subject` is
 * `{ noun, collection, selector, tell }`: `tell` turns what the selector gives into `totals` and rows.
 */
const DraftedWorkings = ({ subject, id, ...list }) => {
  const { noun, collection, selector, tell } = subject;
  const { drafted, editor } = useDraft(collection, id, selector);
  const told = useMemo(() => drafted && tell(drafted), [drafted, tell]);
  const intro = useMemo(
    () => (
      <StyledText look="muted">{`Edits here change your real ${noun}.`}</StyledText>
    ),
    [noun],
  );
  if (!told) return null;

  const { totals, ...rows } = told;
  return (
    <>
      <PinnedTotals figures={totals} />
      <WorkingsList {...list} {...rows} intro={intro} editor={editor} />
    </>
  );
};

export default DraftedWorkings;
