import StyledText from "@components/StyledText";
import FormField from "@components/fields/FormField";
import CurrencyField from "@components/fields/CurrencyField";
import SideBySide from "@components/SideBySide";
import { linkForm } from "@core";
import { useEditor } from "@hooks/useEditor";
import { useFocusedSelector } from "@hooks/useFocusedSelector";
import {
  selectCurrencies,
  selectLink,
  selectLinks,
  selectToday,
} from "@redux/selectors";
import { removeLink, saveLink } from "@redux/thunks/linkThunks";
import FormPage from "../forms/FormPage";
import LinkTerms from "./LinkTerms";

const LinkEdit = ({ route }) => {
  const { linkId: id, toCurrencyId, tripId } = route.params ?? {};
  const link = useFocusedSelector(selectLink, id);
  const currencies = useFocusedSelector(selectCurrencies);
  const links = useFocusedSelector(selectLinks);
  const today = useFocusedSelector(selectToday);
  const { form, saveAndLeave } = useEditor(
    linkForm({ link, toCurrencyId, links, today }),
    (values, changes) =>
      saveAndLeave(
        saveLink,
        id ? { ...changes, id } : { ...values, tripId },
        undefined,
        "Link saved",
      ),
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
      <FormField
        as={CurrencyField}
        form={form}
        name="fromCurrencyId"
        label="From"
        currencies={currencies}
      />
      <FormField
        as={CurrencyField}
        form={form}
        name="toCurrencyId"
        label="To"
        currencies={currencies}
      />
      <SideBySide>
        <FormField form={form} name="ratioSent" label="Points sent" />
        <FormField form={form} name="ratioReceived" label="Points received" />
      </SideBySide>
      <StyledText look="caption">
        For a ratio of 3 to 1, you send 3 and receive 1.
      </StyledText>
      <FormField
        form={form}
        name="bonusPct"
        label="Bonus"
        unit="%"
        placeholder="0"
      />
      <LinkTerms form={form} today={today} />
    </FormPage>
  );
};

export default LinkEdit;
