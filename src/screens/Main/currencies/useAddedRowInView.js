import { useEffect, useRef } from "react";

const TIME_TO_DRAW_MS = 50;

/** Props for the list of `holdings`, which scroll it to a currency that was just added. */
export const useAddedRowInView = (holdings) => {
  const list = useRef(null);
  const before = useRef(holdings);
  const timer = useRef(null);
  const addedId = useRef(null);

  const showAdded = () => {
    clearTimeout(timer.current);
    timer.current = setTimeout(() => {
      const item = before.current.find(
        ({ currency }) => currency.id === addedId.current,
      );
      if (item)
        list.current.scrollToItem({ item, viewPosition: 0.5, animated: false });
    }, TIME_TO_DRAW_MS);
  };

  useEffect(() => {
    const known = new Set(before.current.map(({ currency }) => currency.id));
    before.current = holdings;
    if (known.size === 0 || holdings.length !== known.size + 1) return;
    addedId.current = holdings.find(
      ({ currency }) => !known.has(currency.id),
    ).currency.id;
    showAdded();
  }, [holdings]);

  useEffect(() => () => clearTimeout(timer.current), []);

  // The list only knows the rows that it has drawn. Going to their end draws more.
  const onScrollToIndexFailed = ({ index, averageItemLength }) => {
    if (!averageItemLength) return;
    list.current.scrollToOffset({
      offset: index * averageItemLength * 2,
      animated: false,
    });
    showAdded();
  };

  return { ref: list, onScrollToIndexFailed };
};
