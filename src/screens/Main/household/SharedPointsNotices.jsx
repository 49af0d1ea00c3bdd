import Button from "@components/Button";
import Notice from "@components/cards/Notice";
import ShowMoreList from "@components/ShowMoreList";
import { tellOrder } from "@core";
import { useDialog } from "@hooks/useDialog";
import { useFocusedSelector } from "@hooks/useFocusedSelector";
import { useSave } from "@hooks/useSave";
import { selectPlanInput, selectSharedPoints } from "@redux/selectors";
import { saveTripOrder } from "@redux/thunks/tripThunks";

const MOST_CHOICES = 6;

/** Trips that each count on the same points, with their combined need and an offer to order them. With `tripId`, only its own. */
const SharedPointsNotices = ({ tripId }) => {
  const input = useFocusedSelector(selectPlanInput);
  const groups = useFocusedSelector(selectSharedPoints).filter(
    ({ trips }) => !tripId || trips.some(({ id }) => id === tripId),
  );
  const save = useSave();
  const { ask } = useDialog();

  const handleOrder = async (trips) => {
    const orders = trips.slice(0, MOST_CHOICES).map((first) => ({
      label: `${first.name} first`,
      value: [first, ...trips.filter((trip) => trip !== first)].map(
        ({ id }) => id,
      ),
      look: "quiet",
    }));
    const tripIds = await ask({
      title: "Which do you book first?",
      message: orders
        .map(({ value }) => `${tellOrder(input, value)}.`)
        .join("\n\n"),
      choices: orders,
    });
    if (tripIds) await save(saveTripOrder, { tripIds }, "Trips ordered");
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
