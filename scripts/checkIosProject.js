// What Xcode 27 and the App Store require of the iOS project, read without Xcode.
const assert = require("node:assert/strict");
const fs = require("node:fs");
const path = require("node:path");
const { XcodeProject } = require("@bacons/xcode");
const plist = require("plist");

const LOWEST_IOS = 15;

const read = (file) => fs.readFileSync(path.join("ios", file), "utf8");
const filesOf = (phase) =>
  phase.props.files.map(({ props }) => props.fileRef.props.path);
const settingsOf = ({ props }) =>
  props.buildConfigurationList.props.buildConfigurations.map(
    (configuration) => configuration.props.buildSettings,
  );

const checkScenes = (info, sources) => {
  const [scene] =
    info.UIApplicationSceneManifest?.UISceneConfigurations
      .UIWindowSceneSessionRoleApplication ?? [];
  assert.ok(scene, "With no scene manifest, the app crashes at launch");

  const classNamed = (name) =>
    sources.map(read).find((code) => code.includes(`class ${name}:`)) ?? "";
  const delegate = classNamed(
    scene.UISceneDelegateClassName.replace("$(PRODUCT_MODULE_NAME).", ""),
  );
  assert.ok(
    /UIWindow\(windowScene:[^]*startReactNative/.test(delegate),
    "The scene's delegate must be compiled, and start the app in a window made from the scene",
  );
  assert.ok(
    /var window:/.test(classNamed("AppDelegate")) &&
      /appDelegate\.window = /.test(delegate),
    "LogBox needs the window on AppDelegate",
  );
};

const checkDeploymentFloor = (settings) => {
  for (const { IPHONEOS_DEPLOYMENT_TARGET: version } of settings)
    assert.ok(version >= LOWEST_IOS, `Xcode rejects a target of ${version}`);
  assert.ok(
    /pods_project\.targets[^]*'IPHONEOS_DEPLOYMENT_TARGET'\] = min_ios_version_supported/.test(
      read("Podfile"),
    ),
    "The Podfile must raise every pod target, resource bundles included",
  );
};

const checkLaunchScreen = (info) => {
  assert.ok(!info.UIUserInterfaceStyle, "The app follows the system's look");
  const [, color] =
    read(`TravelPoints/${info.UILaunchStoryboardName}.storyboard`).match(
      /key="backgroundColor" name="(\w+)"/,
    ) ?? [];
  assert.ok(color, "The launch screen needs a named colour");
  const { colors } = JSON.parse(
    read(`TravelPoints/Images.xcassets/${color}.colorset/Contents.json`),
  );
  assert.ok(
    colors.some(({ appearances }) => appearances?.[0].value === "dark"),
    "The launch screen needs a dark colour",
  );
};

exports.checkIosProject = () => {
  const { rootObject } = XcodeProject.open(
    "ios/TravelPoints.xcodeproj/project.pbxproj",
  );
  const [target] = rootObject.props.targets;
  const sources = filesOf(target.getSourcesBuildPhase());
  const resources = filesOf(target.getResourcesBuildPhase());
  const resourceNamed = (name) =>
    resources.find((file) => path.basename(file) === name) ??
    assert.fail(`${name} is not among the app's resources`);
  const info = plist.parse(read(settingsOf(target)[0].INFOPLIST_FILE));

  for (const file of [...sources, ...resources])
    assert.ok(fs.existsSync(path.join("ios", file)), `${file} is missing`);
  info.UIAppFonts.forEach(resourceNamed);
  checkScenes(info, sources);
  checkDeploymentFloor([rootObject, target].flatMap(settingsOf));
  checkLaunchScreen(info);
  assert.ok(
    info.NSPhotoLibraryUsageDescription,
    "Two libraries refer to Photos, so an upload needs a purpose string",
  );
  const privacy = plist.parse(read(resourceNamed("PrivacyInfo.xcprivacy")));
  assert.deepEqual(privacy.NSPrivacyCollectedDataTypes, []);
  assert.equal(privacy.NSPrivacyTracking, false);
};
