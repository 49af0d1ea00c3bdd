import { useEffect, useState } from "react";

/**
 * A component whose code loads on first use. React.lazy would do, but Suspense
 * holds new content back for 300 ms however fast it arrives.
 */
export const loadLate = (load) => {
  let Loaded;
  const Late = (props) => {
    const [outcome, setOutcome] = useState(null);
    const isWaiting = !Loaded;
    useEffect(() => {
      if (!isWaiting) return;
      load().then(
        (module) => {
          Loaded = module.default;
          setOutcome({});
        },
        (error) => setOutcome({ error }),
      );
    }, [isWaiting]);
    if (outcome?.error) throw outcome.error;
    return Loaded ? <Loaded {...props} /> : null;
  };
  return Late;
};
