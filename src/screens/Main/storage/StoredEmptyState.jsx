import { WarningIcon } from "@assets/icons";
import EmptyState from "@components/EmptyState";
import { useMissingData } from "./useMissingData";

/** An empty state that blames storage instead, when one of the collections in `from` failed to load. */
const StoredEmptyState = ({ from, ...usual }) => {
  const missing = useMissingData(...from);
  return (
    <EmptyState {...(missing ? { ...missing, Icon: WarningIcon } : usual)} />
  );
};

export default StoredEmptyState;
