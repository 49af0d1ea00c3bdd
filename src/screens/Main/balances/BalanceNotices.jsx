import Button from "@components/Button";
import Notice from "@components/cards/Notice";
import { tellStaleness } from "@core";
import { useFocusedSelector } from "@hooks/useFocusedSelector";
import { selectDescription } from "@redux/selectors";

/** What is doubtful about a balance that a result depends on. `onOpenSheet` is `open` of `useBalanceSheet`. */
const BalanceNotices = ({ currencyId, onOpenSheet }) => {
  const description = useFocusedSelector(selectDescription, currencyId);
  const staleness = description && tellStaleness(description);
  if (!staleness) return null;
  return (
    <Notice tone="warning" text={staleness}>
      <Button look="small" label="Update balance" onPress={onOpenSheet} />
    </Notice>
  );
};

export default BalanceNotices;
