import Copy from "@components/Copy";
import { whatMovesTheMonth } from "@core";
import ScenarioTable from "./ScenarioTable";

const Scenarios = ({ plan, onOpen }) => (
  <>
    <Copy look="muted">
      Every input is an estimate, and programmes reprice in jumps. Each row
      changes one thing.
    </Copy>
    <ScenarioTable
      plan={plan}
      scenarios={whatMovesTheMonth(plan)}
      onOpen={onOpen}
    />
  </>
);

export default Scenarios;
