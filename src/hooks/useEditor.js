import { useLeaveGuard } from "./useLeaveGuard";
import { useSave } from "./useSave";
import { useTypedForm } from "./useTypedForm";

/**
 * A screen that edits one record. `onValid` gets every value, and then only those that the
 * user changed or cleared: saving those never undoes what another window changed meanwhile.
 */
export const useEditor = (definition, onValid) => {
  const save = useSave();
  const form = useTypedForm(definition, (values) => {
    const typed = form.getValues();
    const { defaultValues } = form.formState;
    const changes = Object.entries(values).filter(
      ([name, value]) =>
        value === undefined || typed[name] !== defaultValues[name],
    );
    return onValid(values, Object.fromEntries(changes));
  });
  const leave = useLeaveGuard(form.formState.isDirty);

  const saveAndLeave = async (thunk, input, go) => {
    if (await save(thunk, input)) leave(go);
  };
  return { form, saveAndLeave };
};
