import { tellStaleness } from "@core";
import { useFocusedSelector } from "@hooks/useFocusedSelector";
import { selectDescription } from "@redux/selectors";
import BalanceQuestions from "./BalanceQuestions";
import ShortNotice from "./ShortNotice";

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
        <ShortNotice
          text={`${description.currency.name}: ${staleness}`}
          action="Update balance"
          onPress={() => onOpenSheet({ currencyId })}
        />
      )}
    </>
  );
};

export default BalanceNotices;
