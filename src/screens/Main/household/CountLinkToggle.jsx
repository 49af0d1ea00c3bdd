import Toggle from "@components/fields/Toggle";
import { useFocusedSelector } from "@hooks/useFocusedSelector";
import { useSave } from "@hooks/useSave";
import { selectTrip } from "@redux/selectors";
import { saveCountedLinks } from "@redux/thunks/tripThunks";

const CountLinkToggle = ({ tripId, linkId, label }) => {
  const save = useSave();
  const trip = useFocusedSelector(selectTrip, tripId);
  return (
    <Toggle
      label={label}
      value={Boolean(trip?.linkIds?.includes(linkId))}
      onChange={(isCounted) =>
        save(saveCountedLinks, { tripId, linkIds: [linkId], isCounted })
      }
    />
  );
};

export default CountLinkToggle;
