import Copy from "@components/Copy";
import Bound from "@components/fields/Bound";
import CurrencyField from "@components/fields/CurrencyField";
import Pair from "@components/Pair";
import { linkForm } from "@core";
import { useEditor } from "@hooks/useEditor";
import { useLive } from "@hooks/useLive";
import { selectCurrencies, selectLink } from "@redux/selectors";
import { removeLink, saveLink } from "@redux/slices/recordsSlice";
import FormPage from "../parts/FormPage";

const LinkEdit = ({ route }) => {
  const id = route.params?.linkId;
  const link = useLive(selectLink, id);
  const currencies = useLive(selectCurrencies);
  const { form, saveAndLeave } = useEditor(linkForm(link), (values) =>
    saveAndLeave(saveLink, { ...values, id }),
  );

  const removal = link && {
    label: "Delete link",
    title: "Delete this link?",
    message: "Both currencies stay as they are.",
    onConfirm: () => saveAndLeave(removeLink, { id }),
  };

  return (
    <FormPage
      title={id ? "Edit link" : "Add link"}
      form={form}
      removal={removal}
    >
      <Bound
        as={CurrencyField}
        form={form}
        name="fromCurrencyId"
        label="From"
        currencies={currencies}
      />
      <Bound
        as={CurrencyField}
        form={form}
        name="toCurrencyId"
        label="To"
        currencies={currencies}
      />
      <Pair>
        <Bound form={form} name="sent" label="Points sent" />
        <Bound form={form} name="received" label="Points received" />
      </Pair>
      <Copy look="caption">
        For a ratio of 3 to 1, you send 3 and receive 1.
      </Copy>
      <Bound
        form={form}
        name="bonusPct"
        label="Bonus"
        unit="%"
        placeholder="0"
      />
    </FormPage>
  );
};

export default LinkEdit;
