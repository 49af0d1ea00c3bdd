import { useController } from "react-hook-form";
import NumberField from "./NumberField";

/** Ties a field to its place in a form. A failed submit focuses the first text field in error. */
const FormField = ({
  as: Field = NumberField,
  form,
  name,
  onChange,
  ...props
}) => {
  const { field, fieldState } = useController({ control: form.control, name });

  const handleChange = (value) => {
    const previous = field.value;
    field.onChange(value);
    onChange?.(value, previous);
  };

  return (
    <Field
      ref={field.ref}
      value={field.value}
      onChange={handleChange}
      error={fieldState.error?.message}
      {...(Field === NumberField && { name })}
      {...props}
    />
  );
};

export default FormField;
