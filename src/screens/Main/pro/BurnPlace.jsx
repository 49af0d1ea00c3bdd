import { useNavigation } from "@react-navigation/native";
import Card from "@components/cards/Card";
import Copy from "@components/Copy";
import routes from "@config/routes";
import { burnReason } from "@core";
import { useLive } from "@hooks/useLive";
import { selectDescription } from "@redux/selectors";

const BurnPlace = ({ ranked, place }) => {
  const navigation = useNavigation();
  const { id: currencyId, name } = ranked[place].currency;
  const description = useLive(selectDescription, currencyId);
  if (!description) return null;

  return (
    <Card
      onPress={() => navigation.navigate(routes.currencyDetail, { currencyId })}
    >
      <Copy look="title">{`${place + 1}. ${name}`}</Copy>
      <Copy look="muted">{burnReason(ranked, place, description)}</Copy>
    </Card>
  );
};

export default BurnPlace;
