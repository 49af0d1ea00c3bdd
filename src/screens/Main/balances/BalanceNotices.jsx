import Button from "@components/Button";
import Notice from "@components/cards/Notice";
import { tellStaleness } from "@core";
import { useFocusedSelector } from "@hooks/useFocusedSelector";
import { selectDescription } from "@redux/selectors";
import BalanceQuestions from "./BalanceQuestions";

/** What is doubtful about a balance that a result depends on. `onOpenSheet` is `open` of `useBalanceSheet`. */
const BalanceNotices = ({ currencyId, onOpenSheet }) => {
  const description = useFocusedSelector(selectDescription, currencyId);
  if (!description) return null;
  const staleness = tellStaleness(description);
  return (
    <>
      <BalanceQuestions
        description={description}
        forResult
        onOpenSheet={onOpenSheet}
      />
      {staleness && (
        <Notice
          tone="warning"
          text={`${description.currency.name}: ${staleness}`}
        >
          <Button
            look="small"
            label="Update balance"
            onPress={() => onOpenSheet({ currencyId })}
          />
        </Notice>
      )}
    </>
  );
};

export default BalanceNotices;
