import Button from "@components/Button";
import Notice from "@components/cards/Notice";
import { tellOverrides } from "@core";
import { useSave } from "@hooks/useSave";
import { saveTrip } from "@redux/thunks/tripThunks";

const OverrideNotices = ({ tripId, plan }) => {
  const save = useSave();
  return tellOverrides(plan).map(({ field, text, action }) => (
    <Notice key={field} tone="plain" text={text}>
      <Button
        look="small"
        label={action}
        onPress={() => save(saveTrip, { id: tripId, [field]: undefined })}
      />
    </Notice>
  ));
};

export default OverrideNotices;
