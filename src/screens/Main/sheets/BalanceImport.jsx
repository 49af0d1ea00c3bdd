import { useMemo, useRef, useState } from "react";
import { useStore } from "react-redux";
import routes from "@config/routes";
import { oddAfterImport, previewImport, readBalanceTable } from "@core";
import { useFocusedSelector } from "@hooks/useFocusedSelector";
import { useLeaveGuard } from "@hooks/useLeaveGuard";
import { useSave } from "@hooks/useSave";
import { selectRecords, selectToday } from "@redux/selectors";
import { importBalances } from "@redux/thunks/sheetThunks";
import DateQuestion from "./DateQuestion";
import ImportPreview from "./ImportPreview";
import OddImports from "./OddImports";
import SheetSource from "./SheetSource";

const BalanceImport = ({ navigation }) => {
  const store = useStore();
  const save = useSave();
  const records = useFocusedSelector(selectRecords);
  const today = useFocusedSelector(selectToday);
  const [pasted, setPasted] = useState("");
  // What was chosen or pasted: `{ text, isPasted, orders }`.
  const [sheet, setSheet] = useState(null);
  // The records as they were when Import was pressed, so that the preview stands still.
  const [before, setBefore] = useState(null);
  const [hasQuestions, setHasQuestions] = useState(false);
  const isSaving = useRef(false);
  const leave = useLeaveGuard(
    Boolean(pasted) && !hasQuestions,
    () => isSaving.current,
  );

  const table = useMemo(
    () => sheet && readBalanceTable(sheet.text, sheet.orders),
    [sheet],
  );
  const shown = before ?? records;
  const preview = useMemo(
    () => (table?.rows ? previewImport(shown, table, today) : table),
    [shown, table, today],
  );

  const showCurrencies = () =>
    leave(() => navigation.popTo(routes.tabs, { screen: routes.currencies }));

  const handleImport = async () => {
    if (isSaving.current) return;
    isSaving.current = true;
    setBefore(records);
    const hasLanded = await save(importBalances, table, preview.done);
    isSaving.current = hasLanded;
    if (!hasLanded) return setBefore(null);
    const after = selectRecords(store.getState());
    return oddAfterImport(records, after, today).length
      ? setHasQuestions(true)
      : showCurrencies();
  };

  const startAgain = () => setSheet(null);

  if (hasQuestions) {
    const odd = oddAfterImport(before, records, today);
    return <OddImports currencies={odd} onDone={showCurrencies} />;
  }
  if (preview?.question) {
    return (
      <DateQuestion
        doubt={preview}
        onAnswer={(orders) =>
          setSheet({ ...sheet, orders: { ...sheet.orders, ...orders } })
        }
        onStartAgain={startAgain}
      />
    );
  }
  return preview && !preview.problem ? (
    <ImportPreview
      preview={preview}
      onImport={handleImport}
      onStartAgain={startAgain}
    />
  ) : (
    <SheetSource
      pasted={pasted}
      problem={preview?.problem}
      isAboutPasted={sheet?.isPasted}
      onPaste={setPasted}
      onSheet={setSheet}
    />
  );
};

export default BalanceImport;
