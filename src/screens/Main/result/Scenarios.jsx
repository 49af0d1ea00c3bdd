import StyledText from "@components/StyledText";
import { whatMovesTheMonth } from "@core";
import ScenarioTable from "./ScenarioTable";

const Scenarios = ({ plan, onOpen }) => (
  <>
    <StyledText look="muted">
      Every input is an estimate, and programmes reprice in jumps. Each row
      changes one thing.
    </StyledText>
    <ScenarioTable
      plan={plan}
      scenarios={whatMovesTheMonth(plan)}
      onOpen={onOpen}
    />
  </>
);

export default Scenarios;
