import * as v from "valibot";

export const optional = v.nullish;

export const record = (entries) =>
  v.object(entries, (issue) =>
    issue.expected === "Object" ? "Must be a record." : "Is missing.",
  );

export const ruleAt = (key, holds, message) =>
  v.forward(v.check(holds, message), [key]);
