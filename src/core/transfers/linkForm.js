import * as v from "valibot";
import { orBlank, pickedCurrency, typedNumber } from "../forms/typedFields";
import { writeNumber } from "../numbers/readNumber";
import { linkRules } from "./schemas";
import { ratioSides } from "./transfers";

export const linkForm = (link = { ratio: 1 }) => {
  const sides = ratioSides(link.ratio);
  const defaults = {
    fromCurrencyId: link.fromCurrencyId ?? "",
    toCurrencyId: link.toCurrencyId ?? "",
    sent: writeNumber(sides.sent, "money"),
    received: writeNumber(sides.received, "money"),
    bonusPct: writeNumber(link.bonusPct, "decimal"),
  };
  const fields = v.object({
    fromCurrencyId: pickedCurrency,
    toCurrencyId: pickedCurrency,
    sent: typedNumber("sent"),
    received: typedNumber("received"),
    bonusPct: orBlank(typedNumber("bonusPct"), 0),
  });
  return {
    defaults,
    schema: v.pipe(
      fields,
      ...linkRules,
      v.transform(({ sent, received, ...rest }) => ({
        ...rest,
        ratio: received / sent,
      })),
    ),
  };
};
