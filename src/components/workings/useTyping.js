import { useEffect, useRef, useState } from "react";
import { AppState } from "react-native";
import useLatestCallback from "use-latest-callback";
import { readField } from "@core";

const withEarlier = (problem, verb, earlier) =>
  earlier.value === null ? problem : `${problem} ${verb} ${earlier.result}.`;

/**
 * The text of an assumption while it is edited. The figures follow a valid value at once,
 * and it is stored on leaving the field, the screen or the app. Any other text gives way
 * to the value from before the first key. `putBackTo` is what an edited row showed when the screen opened.
 */
export const useTyping = (row) => {
  const { edit, value, result, resetTo, cashCurrency, editor } = row;
  const [opened] = useState(row);
  const [isEdited, setIsEdited] = useState(false);
  // Without a `text`, the field shows the row's own value, which does not follow each key.
  const [shown, setShown] = useState({});
  // What is typed and not yet stored: `{ text, value, problem, isNew, earlier }`.
  const entry = useRef(null);

  const change = (text) => {
    const earlier = entry.current?.earlier ?? { value, result };
    const read = readField(edit, text, cashCurrency);
    const isNew = !read.problem && read.value !== earlier.value;
    entry.current = { ...read, text, isNew, earlier };
    setIsEdited(true);
    editor.tryOut(edit, isNew ? read.value : undefined);
    setShown({
      text,
      value: isNew ? read.value : undefined,
      error: read.problem && withEarlier(read.problem, "Still using", earlier),
    });
  };

  const end = (next = {}) => {
    editor.tryOut(edit, undefined);
    setShown(next);
  };

  const finish = async () => {
    const typed = entry.current;
    if (!typed) return;
    entry.current = null;
    if (!typed.isNew) {
      const isWorthTelling = typed.problem && typed.text.trim();
      end({
        error: isWorthTelling
          ? withEarlier(typed.problem, "Kept", typed.earlier)
          : undefined,
      });
      return;
    }
    const outcome = await editor.store(edit, typed.value);
    // Typing has begun again, and has the field now.
    if (entry.current) return;
    if (outcome !== "failed") return end();
    end({
      text: typed.text,
      error: withEarlier("Not saved.", "Still using", typed.earlier),
      unsaved: typed,
    });
  };

  const latestFinish = useLatestCallback(finish);
  useEffect(() => {
    const leaving = AppState.addEventListener("change", (status) => {
      const typed = entry.current;
      // Nobody is there to answer a question, so a doubtful value waits in its field.
      if (
        status !== "active" &&
        typed?.isNew &&
        !editor.doubtOf(edit, typed.value)
      )
        latestFinish();
    });
    return () => {
      leaving.remove();
      latestFinish();
    };
  }, [edit, editor, latestFinish]);

  const drop = () => {
    entry.current = null;
    end();
  };
  // An override made on this screen has its way back already: the reset.
  const canPutBack =
    isEdited &&
    (shown.value ?? value) !== opened.value &&
    cashCurrency === opened.cashCurrency &&
    (opened.resetTo || !resetTo);

  return {
    ...shown,
    putBackTo: canPutBack ? opened.result : undefined,
    change,
    finish,
    retry: () => {
      entry.current = shown.unsaved;
      return finish();
    },
    reset: () => {
      drop();
      setIsEdited(Boolean(opened.resetTo));
      return editor.reset(edit);
    },
    putBack: () => {
      drop();
      return editor.putBack(edit, opened);
    },
  };
};
