import { useFormState } from "react-hook-form";
import Foldout from "../Foldout";

/** Optional fields of a form, folded away unless one of `names` is set or has an error. */
const FormFoldout = ({ form, names, title, children }) => {
  const { errors } = useFormState({ control: form.control, name: names });
  return (
    <Foldout
      title={title}
      startsOpen={form.getValues(names).some(Boolean)}
      mustOpen={names.some((name) => errors[name])}
    >
      {children}
    </Foldout>
  );
};

export default FormFoldout;
