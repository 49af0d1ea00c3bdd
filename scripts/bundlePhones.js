// Makes both release bundles and compiles them with Hermes. Needs neither platform's SDK.
const { execFileSync } = require("node:child_process");
const fs = require("node:fs");
const path = require("node:path");

const HERMESC = {
  linux: "linux64-bin/hermesc",
  darwin: "osx-bin/hermesc",
  win32: "win64-bin/hermesc.exe",
};
const hermesc = path.join(
  "node_modules/hermes-compiler/hermesc",
  HERMESC[process.platform],
);
const run = (command, ...words) =>
  execFileSync(command, words, { stdio: ["ignore", "ignore", "inherit"] });

fs.mkdirSync("build", { recursive: true });
for (const platform of ["android", "ios"]) {
  const [bundle, bytecode] = ["jsbundle", "hbc"].map(
    (ending) => `build/${platform}.${ending}`,
  );
  run(
    process.execPath,
    "node_modules/react-native/cli.js",
    "bundle",
    "--platform",
    platform,
    "--dev",
    "false",
    "--entry-file",
    "index.js",
    "--assets-dest",
    `build/${platform}-assets`,
    "--bundle-output",
    bundle,
  );
  run(hermesc, "-w", "-O", "-emit-binary", "-out", bytecode, bundle);
  console.log(
    `${platform}: ${(fs.statSync(bytecode).size / 1e6).toFixed(2)} MB of Hermes bytecode`,
  );
}
