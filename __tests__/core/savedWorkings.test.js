import { readSnapshot } from "@core/plan/snapshot";
import formatOne from "../fixtures/workings-format-1.json";
import formatTwo from "../fixtures/workings-format-2.json";

// Each fixture holds snapshots with the sums and results that their release showed. Neither ever changes.
describe.each([
  [1, formatOne],
  [2, formatTwo],
])(
  "a verdict saved in format %d keeps every sum and result",
  (format, verdicts) => {
    test.each(verdicts)("$name", ({ snapshot, rows }) => {
      const shown = readSnapshot(snapshot)
        .replan()
        .workings.map(({ arithmetic = null, result }) =>
          JSON.stringify([arithmetic, result]),
        );
      expect(
        rows.filter((row) => !shown.includes(JSON.stringify(row))),
      ).toEqual([]);
    });
  },
);
