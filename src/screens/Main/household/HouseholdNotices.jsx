import { useNavigation } from "@react-navigation/native";
import Button from "@components/Button";
import Notice from "@components/cards/Notice";
import routes from "@config/routes";
import { useFocusedSelector } from "@hooks/useFocusedSelector";
import { useSave } from "@hooks/useSave";
import {
  selectIsPro,
  selectLinkSuggestion,
  selectPlan,
  selectTrip,
} from "@redux/selectors";
import { saveCountedLinks, saveTrip } from "@redux/thunks/tripThunks";

/** What links and an earlier trip would change about a result, each with one tap to act. */
const HouseholdNotices = ({ tripId }) => {
  const navigation = useNavigation();
  const save = useSave();
  const { linkIds, afterTripId } = useFocusedSelector(selectTrip, tripId) ?? {};
  const isPro = useFocusedSelector(selectIsPro);
  const suggestion = useFocusedSelector(selectLinkSuggestion, tripId);
  const earlier = useFocusedSelector(selectPlan, afterTripId);
  const leftOut = [
    linkIds?.length && "its transfers",
    afterTripId && "the trip booked before it",
  ].filter(Boolean);

  if (!isPro)
    return (
      leftOut.length > 0 && (
        <Notice
          tone="warning"
          text={`On the free plan this answer leaves out ${leftOut.join(" and ")}. Nothing is lost, and Pro counts them again.`}
          onPress={() => navigation.navigate(routes.paywall)}
        />
      )
    );
  return (
    <>
      {suggestion && (
        <Notice text={suggestion.text}>
          <Button
            look="small"
            label={
              suggestion.linkIds.length > 1
                ? "Count these transfers"
                : "Count this transfer"
            }
            onPress={() =>
              save(saveCountedLinks, {
                tripId,
                linkIds: suggestion.linkIds,
                isCounted: true,
              })
            }
          />
        </Notice>
      )}
      {earlier?.cash.cashIsCheaper && (
        <Notice
          tone="warning"
          text={`${earlier.trip.name} is cheaper in cash, but it still takes its points here, because it is booked first.`}
        >
          <Button
            look="small"
            label={`Leave out ${earlier.trip.name}`}
            onPress={() =>
              save(saveTrip, { id: tripId, afterTripId: undefined })
            }
          />
        </Notice>
      )}
    </>
  );
};

export default HouseholdNotices;
