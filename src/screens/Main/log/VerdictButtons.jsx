import { useState } from "react";
import Button from "@components/Button";
import { useSave } from "@hooks/useSave";
import { saveVerdict } from "@redux/thunks/verdictThunks";

const VerdictButtons = ({ tripId, plan }) => {
  const save = useSave();
  const [isSaving, setIsSaving] = useState(false);

  const handlePress = async () => {
    setIsSaving(true);
    await save(saveVerdict, { plan, tripId }, "Saved to the Decision Log");
    setIsSaving(false);
  };

  return (
    <Button label="Save verdict" disabled={isSaving} onPress={handlePress} />
  );
};

export default VerdictButtons;
