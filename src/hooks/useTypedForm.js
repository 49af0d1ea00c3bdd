import { valibotResolver } from "@hookform/resolvers/valibot";
import { useRef } from "react";
import { useForm } from "react-hook-form";

/** A core form (`defaults` and `schema`) in react-hook-form. `submit` ignores a double tap. */
export const useTypedForm = ({ defaults, schema }, onValid) => {
  const form = useForm({
    defaultValues: defaults,
    resolver: valibotResolver(schema),
  });
  const isBusy = useRef(false);

  const submit = async () => {
    if (isBusy.current) return;
    isBusy.current = true;
    try {
      await form.handleSubmit(onValid)();
    } finally {
      isBusy.current = false;
    }
  };
  return { ...form, submit };
};
