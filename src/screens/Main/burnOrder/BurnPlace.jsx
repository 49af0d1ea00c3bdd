import { useNavigation } from "@react-navigation/native";
import Card from "@components/cards/Card";
import StyledText from "@components/StyledText";
import routes from "@config/routes";
import { burnReason } from "@core";
import { useFocusedSelector } from "@hooks/useFocusedSelector";
import { selectDescription } from "@redux/selectors";

const BurnPlace = ({ ranked, place }) => {
  const navigation = useNavigation();
  const { id: currencyId, name } = ranked[place].currency;
  const description = useFocusedSelector(selectDescription, currencyId);
  if (!description) return null;

  return (
    <Card
      onPress={() => navigation.navigate(routes.currencyDetail, { currencyId })}
    >
      <StyledText look="title">{`${place + 1}. ${name}`}</StyledText>
      <StyledText look="muted">
        {burnReason(ranked, place, description)}
      </StyledText>
    </Card>
  );
};

export default BurnPlace;
