import { useCallback, useState } from "react";
import { loadLate } from "@utils/loadLate";

const BalanceSheet = loadLate(() => import("./BalanceSheet"));

/**
 * The "Update balance" sheet for a Page. `open()` adds an update. It may be given
 * an `update` to correct, which `asksAmount` for its one-off, an expected `change` to record,
 * or another `currencyId`.
 */
export const useBalanceSheet = (currencyId) => {
  const [request, setRequest] = useState(null);
  const open = useCallback((subject = {}) => setRequest(subject), []);
  const sheet = request && (
    <BalanceSheet
      key={request.update?.id}
      currencyId={request.currencyId ?? currencyId}
      update={request.update}
      asksAmount={request.asksAmount}
      change={request.change}
      onOpen={open}
      onClosed={() => setRequest(null)}
    />
  );
  return { sheet, open };
};
