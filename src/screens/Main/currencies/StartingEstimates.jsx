import { useFormState, useWatch } from "react-hook-form";
import Notice from "@components/cards/Notice";
import Foldout from "@components/Foldout";
import StyledText from "@components/StyledText";
import { CONFIRM_THE_RULE, readTypedName, tellProgramme } from "@core";

const FOLDED = [
  "cppCents",
  "annualDriftPct",
  "expiryDate",
  "inactivityMonths",
  "lastActivityDate",
];

const NEXT_STEPS = {
  batches: "After saving, open it to add your batches.",
  inactivity: "Add your last activity to see the date.",
};

/** A new currency's other fields: folded under a listed programme's estimates, and open for any other name. */
const StartingEstimates = ({ form, children }) => {
  const { control } = form;
  const [name, programme, cppIsEstimate] = useWatch({
    control,
    name: ["name", "programme", "cppIsEstimate"],
  });
  const { errors } = useFormState({ control, name: FOLDED });
  const { chosen, isUnlisted } = readTypedName({ name, programme });
  const words = chosen && tellProgramme(chosen);

  return (
    <>
      {chosen && (
        <Notice title="Starting estimates">
          <StyledText look="caption">{`For ${chosen.name}, as of ${words.month}`}</StyledText>
          <StyledText>
            {cppIsEstimate ? `${words.value} ${words.range}` : words.range}
          </StyledText>
          <StyledText>
            {[words.rule, CONFIRM_THE_RULE, NEXT_STEPS[chosen.expiry]]
              .filter(Boolean)
              .join(" ")}
          </StyledText>
        </Notice>
      )}
      <Foldout
        key={programme}
        title="Value and expiry"
        mustOpen={isUnlisted || FOLDED.some((each) => errors[each])}
      >
        {children}
      </Foldout>
    </>
  );
};

export default StartingEstimates;
