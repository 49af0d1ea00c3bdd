import { useState } from "react";
import NumberField from "@components/fields/NumberField";
import { readField, withBonus } from "@core";
import ScenarioTable from "./ScenarioTable";

const BonusTrial = ({ plan, onOpen }) => {
  const [text, setText] = useState("");
  const { value, problem } = text.trim() ? readField("bonusPoints", text) : {};

  return (
    <>
      <NumberField
        name="bonusPoints"
        label="Bonus points"
        unit="points"
        value={text}
        onChange={setText}
        error={problem}
        hint="Added to today's balance. Nothing is stored."
      />
      <ScenarioTable
        plan={plan}
        scenarios={value === undefined ? [] : [withBonus(plan, value)]}
        onOpen={onOpen}
      />
    </>
  );
};

export default BonusTrial;
