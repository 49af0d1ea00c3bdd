import { useState } from "react";
import { formatPoints } from "@core";
import Button from "./Button";

const STEP = 100;

/** The start of a list that sits inside a page, with more on request. */
const ShowMoreList = ({ items, count, noun, renderItem }) => {
  const [shown, setShown] = useState(count);
  const more = Math.min(STEP, items.length - shown);
  return (
    <>
      {items.slice(0, shown).map(renderItem)}
      {more > 0 && (
        <Button
          look="small"
          label={`Show ${formatPoints(more)} more`}
          name={`Show ${formatPoints(more)} more ${noun}`}
          onPress={() => setShown(shown + STEP)}
        />
      )}
    </>
  );
};

export default ShowMoreList;
