import { useNavigation } from "@react-navigation/native";
import routes from "@config/routes";
import {
  listedRuleFields,
  openQuestions,
  tellBatchCheck,
  tellExpired,
  tellListedRule,
  tellOverdueChange,
  tellSetAside,
} from "@core";
import { useSave } from "@hooks/useSave";
import {
  confirmExpired,
  removeExpectedChange,
  saveCurrency,
} from "@redux/thunks/currencyThunks";
import OddChangeNotice from "./OddChangeNotice";
import QuestionNotice from "./QuestionNotice";

/** What only the user can settle about a described currency. `onOpenSheet` is `open` of `useBalanceSheet`. */
const BalanceQuestions = ({ description, forResult = false, onOpenSheet }) => {
  const navigation = useNavigation();
  const save = useSave();
  const { currency, dollarSign } = description;
  const { id: currencyId, name } = currency;
  const { setAside, odd, expired, overdue, listed, checksBatches } =
    openQuestions(description, { forResult });

  const foldsUnder = forResult ? name : undefined;

  const openChange = (changeId) =>
    navigation.navigate(routes.changeEdit, { currencyId, changeId });

  const handleGone = () =>
    save(
      confirmExpired,
      { id: currencyId, batchId: expired.id },
      "Taken off your balance",
    );

  const handleKept = () =>
    expired.kind === "batch"
      ? save(removeExpectedChange, { id: expired.id }, "Kept in your balance")
      : navigation.navigate(routes.currencyEdit, { currencyId });

  return (
    <>
      {setAside && (
        <QuestionNotice
          {...tellSetAside(setAside, name)}
          foldsUnder={foldsUnder}
          answers={{
            "Check this update": () =>
              onOpenSheet({ currencyId, update: setAside }),
          }}
        />
      )}
      {expired && (
        <QuestionNotice
          {...tellExpired(expired, name, dollarSign)}
          tone="danger"
          foldsUnder={foldsUnder}
          answers={{
            "They are gone": handleGone,
            [expired.kind === "batch"
              ? "They were kept"
              : "They were kept: set the new date"]: handleKept,
          }}
        />
      )}
      {listed && (
        <QuestionNotice
          {...tellListedRule(listed, name)}
          foldsUnder={foldsUnder}
          answers={{
            "Use that rule": () =>
              save(saveCurrency, {
                id: currencyId,
                ...listedRuleFields(listed, currency),
              }),
            "Mine do not expire": () =>
              save(saveCurrency, { id: currencyId, noExpiryConfirmed: true }),
          }}
        />
      )}
      {odd && (
        <OddChangeNotice
          description={description}
          odd={odd}
          foldsUnder={foldsUnder}
          onOpenSheet={onOpenSheet}
        />
      )}
      {overdue && (
        <QuestionNotice
          {...tellOverdueChange(overdue, name)}
          foldsUnder={foldsUnder}
          answers={{
            "Record it": () => onOpenSheet({ currencyId, change: overdue }),
            "Move it": () => openChange(overdue.id),
            "Remove it": () =>
              save(removeExpectedChange, { id: overdue.id }, "Removed"),
          }}
        />
      )}
      {checksBatches && (
        <QuestionNotice
          {...tellBatchCheck(name)}
          foldsUnder={foldsUnder}
          answers={{
            "Check the next batch": () =>
              openChange(description.deadlines.batches[0].id),
            "They are still right": () =>
              save(saveCurrency, {
                id: currencyId,
                batchesUnchecked: undefined,
              }),
          }}
        />
      )}
    </>
  );
};

export default BalanceQuestions;
