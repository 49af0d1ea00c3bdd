const { execFileSync } = require("node:child_process");
const fs = require("node:fs");
const { transformFileSync } = require("@babel/core");
const { bundleForNode } = require("./bundleForNode");

const VM = {
  linux: "linux64-bin/hermes",
  darwin: "osx-bin/hermes",
  win32: "win64-bin/hermes.exe",
};

/** Runs a module on the standalone Hermes VM, which is older than a phone's, and returns the JSON that it prints. */
exports.runOnHermes = (entry) => {
  const script = bundleForNode(entry, "iife");
  const { code } = transformFileSync(script, {
    configFile: false,
    compact: true,
    presets: [
      [
        "module:@react-native/babel-preset",
        { enableBabelRuntime: false, unstable_transformProfile: "default" },
      ],
    ],
  });
  fs.writeFileSync(script, `var console = { log: print };\n${code}`);
  return JSON.parse(
    execFileSync(`node_modules/hermes-engine-cli/${VM[process.platform]}`, [
      "-w",
      "-O",
      script,
    ]),
  );
};
