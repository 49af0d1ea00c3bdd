import { pressAll } from "../journeys/steps";
import { journeys } from "../journeys/storageTrouble";
import { device } from "../support/device";
import { app } from "../support/nativeApp";
import {
  anUpdate,
  aVerdict,
  example,
  MONTHLY_UPDATES,
  NOW,
} from "../support/records";

test.each(Object.entries(journeys))("%s", (name, journey) => journey(app));

test("storage that cannot be opened is told on Welcome, and can be read again", async () => {
  await app.start({
    data: example(),
    prepare: () => (device.storage.failWhen = () => true),
  });
  await app.see("The app cannot open its storage");
  device.storage.failWhen = () => false;
  await app.press("Read again");
  await app.see("Sky Miles Club");
});

test("a record that is damaged while it is open is not called deleted", async () => {
  await app.start({ data: example() });
  await pressAll(app, "Trips", "Tokyo");
  Object.assign(device.storage.entries, { trips: "{", revision: "another" });
  await app.returnToForeground(NOW);
  await app.see("Your trips could not be loaded");
  await app.seeNo(/deleted/i);
});

const READY_TO_GRADE = {
  now: "2027-04-10T12:00:00Z",
  data: example({
    verdicts: [aVerdict({ recommendation: "wait" })],
    balanceUpdates: [...MONTHLY_UPDATES, anUpdate("2027-03-10", 44000)],
  }),
};
const storedStatus = async () => (await app.stored("verdicts"))[0].status;

test("a grade that could not be stored is reported until it is", async () => {
  await app.start({
    ...READY_TO_GRADE,
    prepare: () => (device.storage.failWhen = ({ kind }) => kind === "write"),
  });
  await app.see("A grade in the Decision Log could not be saved.");
  device.storage.failWhen = () => false;
  await app.press("Grade again");
  await app.seeNo("could not be saved");
  expect(await storedStatus()).toBe("right");
});

test("grading waits while earlier balance updates may be missing", async () => {
  await app.start({
    ...READY_TO_GRADE,
    raw: { "note.balanceUpdates": "replaced" },
  });
  expect(await storedStatus()).toBe("pending");
  await app.press("Dismiss");
  expect(await storedStatus()).toBe("right");
});
