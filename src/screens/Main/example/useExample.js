import { useMemo } from "react";
import { useSelector } from "react-redux";
import { workedExample } from "@core";
import { selectDollarSign, selectToday } from "@redux/selectors";

export const useExample = () => {
  const today = useSelector(selectToday);
  const dollarSign = useSelector(selectDollarSign);
  return useMemo(
    () => workedExample({ today, dollarSign }),
    [today, dollarSign],
  );
};
