import { device, fileSystem, picker, share } from "../support/device";
import { app } from "../support/nativeApp";
import { asBackup, example, fullExample } from "../support/records";

beforeEach(async () => {
  await app.start({ data: example() });
  await app.press("Settings");
});

test("export writes to the cache folder and shares that file, which an erase removes", async () => {
  const text = await app.download("Export backup");
  const path = expect.stringMatching(
    /^\/cache\/exports\/travel-points-2027-01-06\.json$/,
  );
  expect(fileSystem.writeFile).toHaveBeenCalledWith(path, text, "utf8");
  expect(share.open).toHaveBeenCalledWith({
    url: `file://${fileSystem.writeFile.mock.calls[0][0]}`,
    type: "application/json",
    failOnCancel: false,
  });
  expect(JSON.parse(text)).toMatchObject({
    app: "travel-points-tracker",
    version: 2,
    ...example(),
  });
  await app.see(/^Exported$/);

  await app.press("Erase all data");
  await app.press("Erase everything");
  expect(device.files).toEqual({});
});

test("cancelling the share sheet or the picker is neither an error nor a success", async () => {
  share.open.mockResolvedValueOnce({ success: false, dismissedAction: true });
  await app.press("Export backup");
  await app.press("Import backup");
  expect(picker.pick).toHaveBeenCalledWith();
  await app.seeNo(/exported|imported|Replace/i);
});

test.each([
  ["writing", fileSystem.writeFile],
  ["sharing", share.open],
])("a failure in %s the file is shown", async (name, call) => {
  call.mockRejectedValueOnce(new Error("ENOSPC: no space left"));
  await app.press("Export backup");
  await app.see("Not exported");
  await app.see("no space left");
});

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
