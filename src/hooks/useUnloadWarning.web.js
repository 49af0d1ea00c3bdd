import { useEffect } from "react";

/** Has the browser ask before a reload or a closed tab loses typed text. */
export const useUnloadWarning = (isDirty) =>
  useEffect(() => {
    if (!isDirty) return undefined;
    const warn = (event) => event.preventDefault();
    window.addEventListener("beforeunload", warn);
    return () => window.removeEventListener("beforeunload", warn);
  }, [isDirty]);
