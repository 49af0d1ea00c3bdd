import { transformAsync } from "@babel/core";
import { defineConfig } from "vite";
import { rnw } from "vite-plugin-rnw";
import alias from "./aliases.js";

// Without this the sheet opens but never closes: its libraries ship worklets uncompiled.
const worklets = () => ({
  name: "worklets",
  transform: {
    filter: {
      id: /node_modules\/(@gorhom\/bottom-sheet|react-native-reanimated)\/.*\.js$/,
    },
    handler: async (source, filename) => {
      if (!/worklet|react-native-reanimated/.test(source)) return null;
      const { code } = await transformAsync(source, {
        filename,
        babelrc: false,
        configFile: false,
        parserOpts: { plugins: ["jsx"] },
        plugins: [
          ["react-native-worklets/plugin", { omitNativeOnlyData: true }],
        ],
      });
      return { code, map: null };
    },
  },
});

// The core only defines things. Saying so lets each part load with the first screen that uses it.
const pureCore = () => ({
  name: "pure-core",
  transform: {
    filter: { id: /\/src\/core\// },
    handler: () => ({ moduleSideEffects: false }),
  },
});

export default defineConfig({
  root: "web",
  plugins: [rnw(), worklets(), pureCore()],
  resolve: { alias, extensions: [".web.jsx"] },
  optimizeDeps: { rolldownOptions: { plugins: [worklets()] } },
  server: { host: "127.0.0.1" },
  build: {
    outDir: "../dist",
    emptyOutDir: true,
    chunkSizeWarningLimit: 1200,
    rolldownOptions: { checks: { pluginTimings: false } },
  },
  logLevel: "warn",
});
