const { execFileSync } = require("node:child_process");
const path = require("node:path");

const rolldown = path.join(
  __dirname,
  "..",
  "node_modules",
  "rolldown",
  "bin",
  "cli.mjs",
);

/** Bundles a module that uses the core into one plain script, and returns its path. */
exports.bundleForNode = (entry, format = "cjs") => {
  const output = path.join(
    __dirname,
    "..",
    "build",
    `${path.basename(entry, ".js")}.${format}.js`,
  );
  execFileSync(
    process.execPath,
    [rolldown, entry, "--format", format, "--file", output],
    { stdio: ["ignore", "ignore", "inherit"] },
  );
  return output;
};
