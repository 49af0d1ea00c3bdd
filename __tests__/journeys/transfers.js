import { fullExample } from "../support/records";
import { pressAll, seeAll } from "./steps";

export const journeys = {
  "transfer links are added, refused to themselves, edited and deleted": async (
    app,
  ) => {
    await app.start({ data: fullExample({ transferLinks: [] }), pro: true });
    await pressAll(
      app,
      "Transfer Paths",
      "Add link",
      "From: none chosen",
      "Hôtel Étoile",
      "To: none chosen",
    );
    await app.press("Hôtel Étoile", "radio");
    await app.type("Points sent", "3");
    await app.press("Save");
    await app.see("A currency cannot transfer to itself.");
    await pressAll(app, "To: Hôtel Étoile", "Sky Miles Club", "Save");
    await seeAll(
      app,
      "20,000 ÷ (1 ÷ 3 × (1 + 0%))",
      "= 60,000",
      "= $360.00",
      "= $300.00",
      "Your 118,500 cover it.",
      "are 61,500 points short",
    );
    await app.press("Hôtel Étoile to Sky Miles Club");
    await app.seeValue("Points sent", "3");
    await app.type("Bonus", "25");
    await app.press("Save");
    await app.see("= 48,000");
    await pressAll(
      app,
      "Hôtel Étoile to Sky Miles Club",
      "Delete link",
      "Delete",
    );
    await app.see("No transfer links yet.");
  },
};
