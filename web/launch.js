import { createRoot } from "react-dom/client";
import { connectServices } from "@api/services";
import { makeStore } from "@redux/store";
import { catchUp } from "@redux/upkeep";

/** Mounts what `draw` makes of the store once records and fonts are in, so that the first screen is drawn once. */
export const launch = async (draw) => {
  const store = makeStore(connectServices());
  await Promise.allSettled([
    store.dispatch(catchUp()),
    ...Array.from(document.fonts, (font) => font.load()),
  ]);
  createRoot(document.getElementById("root")).render(draw(store));
};
