const { execSync } = require("node:child_process");

// The system's Chromium, or the one that the CHROMIUM variable names.
exports.launchOptions = {
  executablePath:
    process.env.CHROMIUM ??
    execSync("command -v chromium || command -v chromium-browser")
      .toString()
      .trim(),
  args: [
    "--disable-background-networking",
    "--disable-component-update",
    "--disable-sync",
    "--disable-quic",
  ],
};
