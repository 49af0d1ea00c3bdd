import { useNavigation } from "@react-navigation/native";
import { LockIcon } from "@assets/icons";
import MenuRow from "@components/MenuRow";
import routes from "@config/routes";
import { countOf } from "@core";

const HiddenCount = ({ count, noun }) => {
  const navigation = useNavigation();
  if (!count) return null;
  return (
    <MenuRow
      label={`${countOf(count, noun)} hidden`}
      detail="Kept on this device, and shown with Pro."
      Icon={LockIcon}
      onPress={() => navigation.navigate(routes.paywall)}
    />
  );
};

export default HiddenCount;
