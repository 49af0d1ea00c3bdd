import { useMemo } from "react";
import { workedExample } from "@core";
import { useFocusedSelector } from "@hooks/useFocusedSelector";
import { selectDollarSign, selectToday } from "@redux/selectors";

export const useExample = () => {
  const today = useFocusedSelector(selectToday);
  const dollarSign = useFocusedSelector(selectDollarSign);
  return useMemo(
    () => workedExample({ today, dollarSign }),
    [today, dollarSign],
  );
};
