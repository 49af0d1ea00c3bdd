const path = require("node:path");

const FOLDERS = [
  "api",
  "assets",
  "components",
  "config",
  "core",
  "hooks",
  "navigation",
  "redux",
  "screens",
  "utils",
];

// Shared by Babel, Vite and ESLint. jsconfig.json repeats it for editors.
module.exports = Object.fromEntries(
  FOLDERS.map((folder) => [`@${folder}`, path.join(__dirname, "src", folder)]),
);
