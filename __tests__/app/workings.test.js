import { fireEvent, render, screen } from "@testing-library/react-native";
import WorkingsList from "@components/workings/WorkingsList";
import { journeys } from "../journeys/workings";
import { app, letTimePass } from "../support/nativeApp";

test.each(Object.entries(journeys))("%s", (name, journey) => journey(app));

test("a row is editable by its kind alone, in any section", async () => {
  const editor = { tryOut: jest.fn(), store: jest.fn(async () => "stored") };
  const price = {
    value: 60000,
    result: "60,000",
    source: "typed",
    edit: "awardPoints",
  };
  const rows = [
    { ...price, id: "a", section: "First", label: "A sum" },
    { ...price, id: "b", section: "Later", label: "An input", kind: "input" },
  ];
  render(<WorkingsList rows={rows} editor={editor} />);
  expect(screen.queryByLabelText("A sum")).toBeNull();
  await app.type("An input", "45k");
  fireEvent(screen.getByLabelText("An input"), "blur");
  await letTimePass();
  expect(editor.store.mock.calls).toEqual([["awardPoints", 45000]]);
});
