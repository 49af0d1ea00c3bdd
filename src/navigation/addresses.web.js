import routes from "@config/routes";
import { pushedScreens, tabScreens } from "@screens/index";

// An address lists the open tab and the screens over it, as in /?Trips&TripResult=tripId:4f2a.
// It is all in the query, so that any file server can answer a reload.

// Only these reach the address bar and the browser's history: never a name or an amount.
const SHOWN_PARAM = /Id$|^(compare|kind|month|priceDate)$/;

const writeRoute = ({ name, params = {} }) => {
  const pairs = Object.entries(params)
    .filter(([key, value]) => SHOWN_PARAM.test(key) && (value || value === 0))
    .map(
      ([key, value]) =>
        `${key}:${encodeURIComponent(encodeURIComponent(value))}`,
    );
  return pairs.length ? `${name}=${pairs.join(",")}` : name;
};

const readRoute = ([name, text]) => ({
  name,
  params: Object.fromEntries(
    text
      .split(",")
      .map((pair) => pair.split(":"))
      .filter(([key]) => SHOWN_PARAM.test(key))
      .map(([key, value]) => [key, decodeURIComponent(value)]),
  ),
});

const getPathFromState = ({ routes: [first, ...pushed] }) => {
  const tab = first.state?.routes[first.state.index ?? 0] ?? {
    name: routes.currencies,
  };
  return first.name !== routes.tabs ||
    (tab.name === routes.currencies && !pushed.length)
    ? "/"
    : `/?${[tab, ...pushed].map(writeRoute).join("&")}`;
};

const getStateFromPath = (path) => {
  const named = Array.from(new URLSearchParams(path.split("?")[1]), readRoute);
  const tab = named.find(({ name }) => Object.hasOwn(tabScreens, name)) ?? {
    name: routes.currencies,
  };
  return {
    routes: [
      { name: routes.tabs, state: { routes: [tab] } },
      ...named.filter(({ name }) => Object.hasOwn(pushedScreens, name)),
    ],
  };
};

/** Keeps the browser's history in step with the screens. An address always stands for the whole stack. */
export const linking = {
  prefixes: [],
  getPathFromState,
  getStateFromPath,
  getActionFromState: () => undefined,
};

export const isBrowserBack = () => window.event?.type === "popstate";
