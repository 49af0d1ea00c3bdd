import routes from "@config/routes";

/** Opens a tapped reminder's currency, or Update all for the monthly one. `navigation` is the root stack's. */
export const openReminder = (navigation, { currencyId }) => {
  const name = currencyId ? routes.currencyDetail : routes.updateAll;
  const { routes: stack, index } = navigation.getState();
  const front = stack[index];
  // Pushed, so that whatever is being typed underneath is kept, and keeps its own currency.
  if (front.name !== name || front.params?.currencyId !== currencyId)
    navigation.push(name, { currencyId });
};
