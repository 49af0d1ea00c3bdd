import { useCallback, useRef, useState } from "react";
import { useStore } from "react-redux";
import { answeredDraft, readEntries, tellMatch } from "@core";
import { useDialog } from "@hooks/useDialog";
import { useFocusedSelector } from "@hooks/useFocusedSelector";
import { useLeaveGuard } from "@hooks/useLeaveGuard";
import { useSave } from "@hooks/useSave";
import { selectOverview, selectPlanInput, selectToday } from "@redux/selectors";
import { saveBalances } from "@redux/thunks/currencyThunks";
import BalancesPage from "./BalancesPage";
import OddChangesPage from "./OddChangesPage";
import WhatMovedPage from "./WhatMovedPage";

/** Three steps: every balance, any odd changes, and what moved. Nothing is stored before the last. */
const UpdateAll = () => {
  const store = useStore();
  const save = useSave();
  const { ask, tell } = useDialog();
  const { holdings } = useFocusedSelector(selectOverview);
  const today = useFocusedSelector(selectToday);
  const [texts, setTexts] = useState({});
  const [entries, setEntries] = useState(null);
  const [saved, setSaved] = useState(null);
  const isSaving = useRef(false);
  useLeaveGuard(
    !saved && Object.values(texts).some(Boolean),
    () => isSaving.current,
  );

  const handleType = useCallback(
    (id, text) => setTexts((old) => ({ ...old, [id]: text })),
    [],
  );

  const askAndSave = async (toSave, replies) => {
    const before = selectPlanInput(store.getState());
    const drafts = [];
    for (const entry of toSave) {
      const { id, name } = entry.holding.currency;
      const { draft, match } = answeredDraft({
        ...before,
        entry,
        reply: replies[id],
      });
      const question = match && tellMatch(match);
      const isIt = match
        ? await ask({ ...question, message: `${name}: ${question.message}` })
        : false;
      if (isIt === undefined) return;
      drafts.push(isIt ? { ...draft, closesChangeId: match.id } : draft);
    }
    if (!drafts.length || (await save(saveBalances, { drafts })))
      setSaved({ before, count: drafts.length });
  };

  const saveOnce = async (toSave, replies = {}) => {
    if (isSaving.current) return;
    isSaving.current = true;
    try {
      await askAndSave(toSave, replies);
    } finally {
      isSaving.current = false;
    }
  };

  /** Returns the ids of the rows that cannot be read. */
  const handleBalances = () => {
    const read = readEntries({ holdings, texts, today });
    if (read.refused.length) return read.refused;
    if (!Object.values(texts).some((text) => text?.trim()))
      tell(
        "Nothing to save yet",
        "Type a new balance, or tap Same on one that has not changed.",
      );
    else if (read.entries.some(({ odd }) => odd)) setEntries(read.entries);
    else saveOnce(read.entries);
    return [];
  };

  if (saved) return <WhatMovedPage {...saved} holdings={holdings} />;
  if (entries) {
    return (
      <OddChangesPage
        entries={entries}
        onSave={(replies) => saveOnce(entries, replies)}
        onReturn={() => setEntries(null)}
      />
    );
  }
  return (
    <BalancesPage
      holdings={holdings}
      texts={texts}
      today={today}
      onType={handleType}
      onSave={handleBalances}
    />
  );
};

export default UpdateAll;
