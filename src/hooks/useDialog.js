import {
  createContext,
  useCallback,
  useContext,
  useMemo,
  useState,
} from "react";

export const DialogContext = createContext(null);

/** Holds the app's one dialog. Questions that overlap wait their turn. */
export const useDialogHost = () => {
  const [waiting, setWaiting] = useState([]);
  const ask = useCallback(
    (question) =>
      new Promise((resolve) =>
        setWaiting((list) => [...list, { ...question, resolve }]),
      ),
    [],
  );
  const [question] = waiting;
  const answer = (value) => {
    setWaiting((list) => list.filter((each) => each !== question));
    question.resolve(value);
  };
  return { ask, question, answer };
};

/** Each call resolves when the dialog closes: `ask` to the choice's value, or undefined when dismissed. */
export const useDialog = () => {
  const ask = useContext(DialogContext);
  return useMemo(
    () => ({
      ask,
      tell: (title, message) =>
        ask({ title, message, choices: [], dismiss: "OK" }),
      confirm: ({ action, look = "danger", ...question }) =>
        ask({ ...question, choices: [{ label: action, value: true, look }] }),
    }),
    [ask],
  );
};
