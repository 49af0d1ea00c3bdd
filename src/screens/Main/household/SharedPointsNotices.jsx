import Button from "@components/Button";
import Notice from "@components/cards/Notice";
import ShowMoreList from "@components/ShowMoreList";
import { useDialog } from "@hooks/useDialog";
import { useFocusedSelector } from "@hooks/useFocusedSelector";
import { useSave } from "@hooks/useSave";
import { selectSharedPoints } from "@redux/selectors";
import { saveTripOrder } from "@redux/thunks/tripThunks";

const MOST_CHOICES = 6;

/** Trips that each count on the same points, with their combined need and an offer to order them. */
const SharedPointsNotices = () => {
  const groups = useFocusedSelector(selectSharedPoints);
  const save = useSave();
  const { ask } = useDialog();

  const handleOrder = async (trips) => {
    const first = await ask({
      title: "Which do you book first?",
      message: `It takes its points first, and ${trips.length > 2 ? "the others follow in the order listed. You can change that on each trip's result" : "the other counts what is left"}.`,
      choices: trips.slice(0, MOST_CHOICES).map((trip) => ({
        label: `${trip.name} first`,
        value: trip,
        look: "quiet",
      })),
    });
    if (!first) return;
    const tripIds = [first, ...trips.filter((trip) => trip !== first)].map(
      ({ id }) => id,
    );
    await save(saveTripOrder, { tripIds }, "Trips ordered");
  };

  const renderGroup = ({ currencyId, trips, isShort, text }) => (
    <Notice key={currencyId} tone={isShort ? "warning" : "plain"} text={text}>
      <Button
        look="small"
        label="Put them in order"
        onPress={() => handleOrder(trips)}
      />
    </Notice>
  );

  return (
    <ShowMoreList
      items={groups}
      count={2}
      noun="notices"
      renderItem={renderGroup}
    />
  );
};

export default SharedPointsNotices;
