import { useNavigation } from "@react-navigation/native";
import Card from "@components/cards/Card";
import StyledText from "@components/StyledText";
import routes from "@config/routes";
import { apartReason, burnReason } from "@core";
import { useFocusedSelector } from "@hooks/useFocusedSelector";
import { selectDescription } from "@redux/selectors";

/** A currency's card. One whose `place` is past the `ranked` ones stands apart, with no number. */
const BurnPlace = ({ currencyId, ranked, place }) => {
  const navigation = useNavigation();
  const description = useFocusedSelector(selectDescription, currencyId);
  if (!description) return null;
  const { name } = description.currency;
  const isRanked = place < ranked.length;

  return (
    <Card
      onPress={() => navigation.navigate(routes.currencyDetail, { currencyId })}
    >
      <StyledText look="title">
        {isRanked ? `${place + 1}. ${name}` : name}
      </StyledText>
      <StyledText look="muted">
        {isRanked
          ? burnReason(ranked, place, description)
          : apartReason(description)}
      </StyledText>
    </Card>
  );
};

export default BurnPlace;
