import { useCallback, useState } from "react";

/** The greatest height that a view has had, or 0 at first, and the `onLayout` to give it. */
export const useGreatestHeight = () => {
  const [height, setHeight] = useState(0);
  const onLayout = useCallback(
    ({ nativeEvent: { layout } }) =>
      setHeight((most) => Math.max(most, layout.height)),
    [],
  );
  return [height, onLayout];
};
