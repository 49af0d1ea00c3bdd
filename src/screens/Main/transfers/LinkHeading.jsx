import { useNavigation } from "@react-navigation/native";
import { EditIcon } from "@assets/icons";
import MenuRow from "@components/MenuRow";
import routes from "@config/routes";
import { tellLink } from "@core";
import { useFocusedSelector } from "@hooks/useFocusedSelector";
import { selectCurrency, selectToday } from "@redux/selectors";

const nameOf = (currency) => currency?.name ?? "Missing currency";

const LinkHeading = ({ link, isIdle = false }) => {
  const navigation = useNavigation();
  const from = useFocusedSelector(selectCurrency, link.fromCurrencyId);
  const to = useFocusedSelector(selectCurrency, link.toCurrencyId);
  const today = useFocusedSelector(selectToday);
  return (
    <MenuRow
      label={`${nameOf(from)} to ${nameOf(to)}`}
      detail={`${tellLink(link, today)}${isIdle ? ". No trip is priced in these points." : ""}`}
      Icon={EditIcon}
      onPress={() => navigation.navigate(routes.linkEdit, { linkId: link.id })}
    />
  );
};

export default LinkHeading;
