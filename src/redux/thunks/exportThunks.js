/** Resolves to whether the file is known to be out. Where saving is apart from sharing, `askWay` gives "save", "share" or nothing. */
export const deliverFile =
  (file, askWay) =>
  async (dispatch, getState, { files }) => {
    const way = files.hasSeparateSave ? await askWay() : "share";
    if (way === "save") return files.saveFile(file);
    return way === "share" && files.offerFile(file);
  };
