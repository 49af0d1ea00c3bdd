import { addUpdate, pressAll } from "../journeys/steps";
import { device, isAndroid } from "../support/device";
import { fileSystem, picker, share } from "../support/fileStandIns";
import { app } from "../support/nativeApp";
import { asBackup, example, fullExample } from "../support/records";

beforeEach(async () => {
  await app.start({ data: example() });
  await app.press("Settings");
});

const FILE = "file:///cache/exports/travel-points-2027-01-06.json";

const exportBy = async (way) => {
  await app.press("Export backup");
  if (isAndroid) await app.press(way);
};

const seeNothingClaimed = async () => {
  await app.seeNo(/exported/i);
  await app.see("No backup on record yet");
};

test("export shares a file from the cache folder, which an erase removes", async () => {
  await exportBy("Share");
  expect(share.open).toHaveBeenCalledWith({
    url: FILE,
    type: "application/json",
    failOnCancel: false,
  });
  expect(JSON.parse(device.exported[0])).toMatchObject({
    app: "travel-points-tracker",
    version: 2,
    ...example(),
  });

  await app.press("Erase all data");
  await app.press("Erase everything");
  expect(device.files).toEqual({});
});

test("an export that is known to be out is told, and becomes the last backup", async () => {
  await app.download("Export backup");
  await app.see(/^Exported$/);
  await app.see("Last backup: 6 Jan 2027");
});

test("cancelling the share sheet or the picker is neither an error nor a success", async () => {
  device.cancelsExport = true;
  await exportBy("Share");
  await app.press("Import backup");
  expect(picker.pick).toHaveBeenCalledWith();
  await seeNothingClaimed();
  await app.seeNo(/imported|Replace/i);
});

test.each([
  ["writing", fileSystem.writeFile],
  ["sharing", share.open],
])("a failure in %s the file is shown", async (name, call) => {
  call.mockRejectedValueOnce(new Error("ENOSPC: no space left"));
  await exportBy("Share");
  await app.see("Not exported");
  await app.see("no space left");
});

if (isAndroid) {
  test("a share is not reported, whatever the other app answers", async () => {
    await exportBy("Share");
    expect(device.exported).toHaveLength(1);
    await seeNothingClaimed();
  });

  test("saving suggests the file's name and type", async () => {
    await exportBy("Save to a file");
    expect(picker.saveDocuments).toHaveBeenCalledWith({
      sourceUris: [FILE],
      fileName: "travel-points-2027-01-06.json",
      mimeType: "application/json",
    });
  });

  test.each(["Cancel", "Save to a file"])(
    "backing out after “%s” is neither an error nor a success",
    async (way) => {
      device.cancelsExport = true;
      await exportBy(way);
      expect(share.open).not.toHaveBeenCalled();
      await seeNothingClaimed();
    },
  );

  test("a save that resolves with an error is no backup", async () => {
    picker.saveDocuments.mockResolvedValueOnce([
      { uri: "content://documents/8", error: "No data was copied" },
    ]);
    await exportBy("Save to a file");
    await app.see("It may not have been saved in full (No data was copied)");
    await app.press("OK");
    await seeNothingClaimed();
  });

  test("a save that fails says why", async () => {
    picker.saveDocuments.mockRejectedValueOnce(new Error("drive is full"));
    await exportBy("Save to a file");
    await app.see("Not exported");
    await app.see("drive is full");
  });
}

test("import reads a local copy by its decoded path, then removes it", async () => {
  await app.upload("Import backup", asBackup(fullExample()));
  expect(picker.keepLocalCopy).toHaveBeenCalledWith({
    files: [{ uri: "content://documents/7", fileName: "import" }],
    destination: "cachesDirectory",
  });
  expect(fileSystem.readFile).toHaveBeenCalledWith(
    "file:///cache/a copy/import",
    "ascii",
  );
  expect(device.files).toEqual({});
  await app.see("Replace everything with this backup?");
});

test.each([
  [
    "picker broke",
    () => picker.pick.mockRejectedValueOnce(new Error("picker broke")),
  ],
  [
    "provider is offline",
    () =>
      picker.keepLocalCopy.mockResolvedValueOnce([
        { status: "error", copyError: "provider is offline" },
      ]),
  ],
  [
    "EACCES",
    () => fileSystem.readFile.mockRejectedValueOnce(new Error("EACCES")),
  ],
  [
    "The limit is 8 MB",
    () =>
      picker.pick.mockResolvedValueOnce([
        { uri: "content://video", size: 9e9 },
      ]),
  ],
  [
    "The limit is 8 MB",
    () => fileSystem.stat.mockResolvedValueOnce({ size: 9e6 }),
  ],
  [
    "disk is full",
    () => (device.storage.failWhen = ({ kind }) => kind === "write"),
  ],
])(
  "an import that fails with “%s” says so and changes nothing",
  async (cause, arrange) => {
    arrange();
    await app.upload("Import backup", asBackup(fullExample()));
    if (cause === "disk is full") await app.press("Replace my data");
    await app.see(cause);
    await app.see("Nothing was changed.");
    expect(await app.stored("trips")).toEqual(example().trips);
  },
);

describe("the import question", () => {
  const OLDER = "This backup is older than your data.";
  const madeAt = (exportedAt) => asBackup({ ...example(), exportedAt });

  test("dates the backup, and warns of a change made since, even that day", async () => {
    const backup = await app.download("Export backup");
    await app.upload("Import backup", backup);
    await app.see("It was made on 6 Jan 2027.");
    await app.seeNo(OLDER);

    await pressAll(app, "Cancel", "Currencies", "Sky Miles Club");
    await addUpdate(app, "41000", "6 Jan 2027");
    await app.restart("2027-02-01T12:00:00Z");
    await app.press("Settings");
    await app.upload("Import backup", backup);
    await app.see(OLDER);
    await app.see("the latest on 6 Jan 2027, will be lost.");
  });

  test("goes by when the records were made, where no change is noted", async () => {
    await app.upload("Import backup", madeAt("2026-10-01T12:00:00Z"));
    await app.see(OLDER);
  });

  test("takes imported data to be as old as its backup", async () => {
    await app.upload("Import backup", madeAt("2026-12-20T12:00:00Z"));
    await app.press("Replace my data");
    await app.upload("Import backup", madeAt("2026-12-21T12:00:00Z"));
    await app.see("It was made on 21 Dec 2026.");
    await app.seeNo(OLDER);
    await app.press("Cancel");
    await app.upload("Import backup", madeAt("2026-12-19T12:00:00Z"));
    await app.see("the latest on 20 Dec 2026");
  });

  test("says so when the backup's date cannot be read", async () => {
    await app.upload("Import backup", madeAt("last week"));
    await app.see("It does not say when it was made.");
    await app.press("Replace my data");
    await app.see("Backup imported");
  });
});
