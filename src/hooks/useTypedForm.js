import { valibotResolver } from "@hookform/resolvers/valibot";
import { useRef, useState } from "react";
import { useForm } from "react-hook-form";
import { changedValues, openDoubts } from "@core";
import { useDialog } from "./useDialog";

/**
 * A core form in react-hook-form. `submit` asks the form's questions, then hands `onValid` every
 * value, and only those that the user changed or cleared: saving those never undoes what another
 * window changed meanwhile.
 */
export const useTypedForm = (definition, onValid) => {
  const [defaults] = useState(definition.defaults);
  const opened = { ...definition, defaults };
  const form = useForm({
    defaultValues: defaults,
    resolver: valibotResolver(definition.schema),
  });
  const { ask } = useDialog();
  const isBusy = useRef(false);

  const fill = (texts) => {
    for (const [name, text] of Object.entries(texts)) {
      form.setValue(name, text, { shouldDirty: true });
      form.clearErrors(name);
    }
  };

  /** Moves typed text to the fields where it belongs, and returns any question that is left. */
  const sortOut = () => {
    const { texts, question } = definition.sortOut?.(form.getValues()) ?? {};
    if (!texts) return question;
    fill(texts);
    return sortOut();
  };

  const askAndFill = async (question) => {
    const texts = await ask(question);
    if (texts) fill(texts);
    return Boolean(texts);
  };

  // An answer may change the text, so the form is checked afresh after each one.
  const checkAndSave = async (answered) => {
    const question = sortOut();
    if (question) {
      if (await askAndFill(question)) await checkAndSave(answered);
      return;
    }
    await form.handleSubmit(async (values) => {
      const typed = form.getValues();
      const doubt = openDoubts(opened, typed, values).find(
        (each) =>
          !answered.some(
            (old) =>
              old.name === each.name ||
              old.question.title === each.question.title,
          ),
      );
      if (!doubt) await onValid(values, changedValues(opened, typed, values));
      else if (await askAndFill(doubt.question))
        await checkAndSave([...answered, doubt]);
    })();
  };

  const submit = async () => {
    if (isBusy.current) return;
    isBusy.current = true;
    try {
      await checkAndSave([]);
    } finally {
      isBusy.current = false;
    }
  };
  return { ...form, fill, sortOut, submit, isSaving: () => isBusy.current };
};
