import { useNavigation } from "@react-navigation/native";
import { LockIcon } from "@assets/icons";
import routes from "@config/routes";
import { useFocusedSelector } from "@hooks/useFocusedSelector";
import { selectIsPro } from "@redux/selectors";

/** Opens a Pro screen, by way of the Paywall on the free plan. `Lock` is the icon to show meanwhile. */
export const useProLink = () => {
  const navigation = useNavigation();
  const isPro = useFocusedSelector(selectIsPro);
  return {
    Lock: isPro ? undefined : LockIcon,
    open: (name, params) =>
      isPro
        ? navigation.navigate(name, params)
        : navigation.navigate(routes.paywall, { next: { name, params } }),
  };
};
