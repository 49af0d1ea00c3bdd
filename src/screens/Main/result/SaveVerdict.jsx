import { useState } from "react";
import Action from "@components/Action";
import { useSave } from "@hooks/useSave";
import { saveVerdict } from "@redux/slices/recordsSlice";

const SaveVerdict = ({ tripId, plan }) => {
  const save = useSave();
  const [isSaving, setIsSaving] = useState(false);

  const handlePress = async () => {
    setIsSaving(true);
    await save(saveVerdict, { plan, tripId }, "Saved to the Decision Log");
    setIsSaving(false);
  };

  return (
    <Action label="Save verdict" disabled={isSaving} onPress={handlePress} />
  );
};

export default SaveVerdict;
