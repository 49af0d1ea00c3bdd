import DayField from "@components/fields/DayField";
import FormField from "@components/fields/FormField";
import FormFoldout from "@components/fields/FormFoldout";
import SideBySide from "@components/SideBySide";
import StyledText from "@components/StyledText";

const NAMES = [
  "bonusUntil",
  "blockPoints",
  "extraPoints",
  "extraEvery",
  "feeCents",
  "feeCapUsd",
];

/** The small print of a transfer, all of it optional. */
const LinkTerms = ({ form, today }) => (
  <FormFoldout form={form} names={NAMES} title="Bonus end, blocks and fees">
    <FormField
      as={DayField}
      form={form}
      name="bonusUntil"
      label="Last day of the bonus"
      hint="Leave it empty if the bonus has no end."
      today={today}
    />
    <FormField
      form={form}
      name="blockPoints"
      label="Block size"
      unit="points"
      hint="If points can only be sent in multiples, such as 1,000."
    />
    <SideBySide>
      <FormField form={form} name="extraPoints" label="Extra points" />
      <FormField form={form} name="extraEvery" label="For every" unit="sent" />
    </SideBySide>
    <StyledText look="caption">
      Such as 5,000 more received for every 60,000 sent.
    </StyledText>
    <SideBySide>
      <FormField form={form} name="feeCents" label="Fee per point" unit="¢" />
      <FormField form={form} name="feeCapUsd" label="Fee cap" unit="USD" />
    </SideBySide>
    <StyledText look="caption">
      Such as 0.06¢ for each point sent, up to $99.
    </StyledText>
  </FormFoldout>
);

export default LinkTerms;
