import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";
import routes from "@config/routes";

/** Opens what a figure or a fact leads to: a workings `rowId`, one `month`, a what-if or a currency. */
export const useResultLinks = (tripId) => {
  const navigation = useNavigation();
  return useCallback(
    ({ rowId, month, whatIfId, currencyId } = {}) => {
      if (currencyId)
        navigation.navigate(routes.currencyDetail, { currencyId });
      else if (whatIfId || month !== undefined)
        navigation.navigate(routes.sideWorkings, { tripId, month, whatIfId });
      else navigation.navigate(routes.tripWorkings, { tripId, rowId });
    },
    [navigation, tripId],
  );
};
