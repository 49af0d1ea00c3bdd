import { useNavigation } from "@react-navigation/native";
import Button from "@components/Button";
import CurrencyField from "@components/fields/CurrencyField";
import Foldout from "@components/Foldout";
import ShowMoreList from "@components/ShowMoreList";
import StyledText from "@components/StyledText";
import routes from "@config/routes";
import { findById, linksInto, tellLink } from "@core";
import { useFocusedSelector } from "@hooks/useFocusedSelector";
import { useSave } from "@hooks/useSave";
import { selectIsPro, selectPlanInput } from "@redux/selectors";
import { saveTrip, saveTripOrder } from "@redux/thunks/tripThunks";
import CountLinkToggle from "./CountLinkToggle";

const NO_TRIP = { id: "", name: "No other trip" };

/** The links that a trip counts and the trip that it follows. Each shows only when there is something to choose. */
const HouseholdChoices = ({ tripId }) => {
  const navigation = useNavigation();
  const save = useSave();
  const { records, today } = useFocusedSelector(selectPlanInput);
  const isPro = useFocusedSelector(selectIsPro);
  const trip = findById(records.trips, tripId);
  if (!isPro || !trip) return null;

  const earlier = findById(records.trips, trip.afterTripId);
  const neighbour =
    earlier ?? records.trips.find(({ afterTripId }) => afterTripId === tripId);

  const renderLink = (link) => (
    <CountLinkToggle
      key={link.id}
      tripId={tripId}
      linkId={link.id}
      label={`${findById(records.currencies, link.fromCurrencyId).name} · ${tellLink(link, today)}`}
    />
  );

  return (
    <>
      {records.currencies.length > 1 && (
        <Foldout title="Transfers to count">
          <StyledText look="muted">
            A counted link adds what its programme could send to the points
            held.
          </StyledText>
          <ShowMoreList
            items={linksInto(records, trip.currencyId)}
            count={10}
            noun="links"
            renderItem={renderLink}
          />
          <Button
            look="small"
            label="Add link"
            onPress={() =>
              navigation.navigate(routes.linkEdit, {
                toCurrencyId: trip.currencyId,
                tripId,
              })
            }
          />
        </Foldout>
      )}
      {records.trips.length > 1 && (
        <Foldout title="Book after another trip">
          <CurrencyField
            label="Booked after"
            hint="That trip takes its points first, in its own earliest month."
            currencies={[
              NO_TRIP,
              ...records.trips.filter((other) => other !== trip),
            ]}
            value={earlier?.id ?? NO_TRIP.id}
            onChange={(id) =>
              save(saveTrip, { id: tripId, afterTripId: id || undefined })
            }
          />
          {neighbour && (
            <Button
              look="small"
              label={`Swap with ${neighbour.name}`}
              onPress={() =>
                save(
                  saveTripOrder,
                  {
                    tripIds: earlier
                      ? [tripId, earlier.id]
                      : [neighbour.id, tripId],
                  },
                  "Trips swapped",
                )
              }
            />
          )}
        </Foldout>
      )}
    </>
  );
};

export default HouseholdChoices;
