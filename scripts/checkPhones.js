// What can be checked of the phone projects without either platform's SDK.
const assert = require("node:assert/strict");
const { execFileSync } = require("node:child_process");
const fs = require("node:fs");
const { devDependencies } = require("../package.json");
const { checkIosProject } = require("./checkIosProject");
const { runOnHermes } = require("./runOnHermes");

const node = (...words) =>
  execFileSync(process.execPath, words, { encoding: "utf8", maxBuffer: 1e8 });
const filesIn = (folder) => fs.readdirSync(folder, { recursive: true });
const permissionsIn = (file, ending = "") =>
  [
    ...fs
      .readFileSync(file, "utf8")
      .matchAll(new RegExp(`android\\.permission\\.(\\w+)"${ending}`, "g")),
  ].map(([, name]) => name);

checkIosProject();
console.log(
  "iOS project: scene life cycle, deployment floor, resources and purpose strings",
);

const nativeLibraries = Object.keys(devDependencies).filter((name) =>
  fs.existsSync(`node_modules/${name}/android`),
);

assert.ok(
  nativeLibraries.includes("react-native-screens"),
  "No native libraries were found",
);

const linked = JSON.parse(
  node("node_modules/react-native/cli.js", "config"),
).dependencies;
for (const name of nativeLibraries) {
  for (const platform of ["android", "ios"])
    assert.ok(
      linked[name]?.platforms[platform],
      `${name} is not linked on ${platform}`,
    );
}
console.log(
  `Autolinking: ${nativeLibraries.length} native libraries on both platforms`,
);

const specs = nativeLibraries.flatMap(
  (name) =>
    JSON.parse(fs.readFileSync(`node_modules/${name}/package.json`))
      .codegenConfig?.name ?? [],
);
for (const platform of ["android", "ios"]) {
  const output = `build/codegen/${platform}`;
  fs.rmSync(output, { recursive: true, force: true });
  node(
    "node_modules/react-native/scripts/generate-codegen-artifacts.js",
    "-p",
    ".",
    "-t",
    platform,
    "-o",
    output,
  );
  const generated = filesIn(output).join();
  assert.deepEqual(
    specs.filter((spec) => !generated.includes(spec)),
    [],
    `Codegen missed specs on ${platform}`,
  );
}
console.log(`Codegen: ${specs.length} specs on both platforms`);

const settled = [
  ...permissionsIn("android/app/src/main/AndroidManifest.xml"),
  ...permissionsIn(
    "android/app/src/release/AndroidManifest.xml",
    ' tools:node="remove"',
  ),
];
const added = nativeLibraries.flatMap((name) => {
  const folder = `node_modules/${name}/android`;
  return filesIn(folder)
    .filter((file) => /AndroidManifest\w*\.xml$/.test(file))
    .flatMap((file) => permissionsIn(`${folder}/${file}`));
});
assert.deepEqual(
  [...added, "INTERNET"].filter((name) => !settled.includes(name)),
  [],
  "A library's permission is neither used nor removed",
);
console.log(
  "Permissions: each one in a library's source manifest is used or removed",
);

const { cases, misses } = runOnHermes("__tests__/support/coreProbe.js");
assert.deepEqual(misses, []);
console.log(`Hermes VM: all ${cases} worked cases hold`);
