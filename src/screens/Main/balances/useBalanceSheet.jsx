import { useCallback, useState } from "react";
import { loadLate } from "@utils/loadLate";

const BalanceSheet = loadLate(() => import("./BalanceSheet"));

/** The "Update balance" sheet for a Page. `open(update)` corrects that update; `open()` adds one. */
export const useBalanceSheet = (currencyId) => {
  const [request, setRequest] = useState(null);
  const open = useCallback((update) => setRequest({ update }), []);
  const sheet = request && (
    <BalanceSheet
      currencyId={currencyId}
      update={request.update}
      onClosed={() => setRequest(null)}
    />
  );
  return { sheet, open };
};
