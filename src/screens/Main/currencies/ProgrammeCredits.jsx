import { useWatch } from "react-hook-form";
import Foldout from "@components/Foldout";
import StyledText from "@components/StyledText";
import { PROGRAMME_CREDITS } from "@core";

const ProgrammeCredits = ({ form }) =>
  useWatch({ control: form.control, name: "programme" }) ? (
    <Foldout title="Where the estimates come from">
      {PROGRAMME_CREDITS.map((credit) => (
        <StyledText key={credit} look="muted">
          {credit}
        </StyledText>
      ))}
    </Foldout>
  ) : null;

export default ProgrammeCredits;
