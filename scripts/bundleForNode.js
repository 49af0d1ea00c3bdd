const { execFileSync } = require("node:child_process");
const path = require("node:path");

// Node loads these itself: they read their own files at run time.
const LEFT_OUT = "@playwright/test,@babel/core,hyperformula,sirv";

/** Bundles a module that uses the core into one plain script under build/, and returns its path. */
exports.bundleForNode = (entry, format = "cjs") => {
  const output = path.resolve(
    "build",
    `${path.basename(entry, ".js")}.${format}.js`,
  );
  const options = [
    "--format",
    format,
    "--file",
    output,
    "--platform",
    format === "cjs" ? "node" : "browser",
    "--external",
    LEFT_OUT,
  ];
  execFileSync(
    process.execPath,
    ["node_modules/rolldown/bin/cli.mjs", entry, ...options],
    { stdio: ["ignore", "ignore", "inherit"] },
  );
  return output;
};
