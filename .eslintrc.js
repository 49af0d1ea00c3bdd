const aliases = require("./aliases");

// The folders of src/ that each one may import, besides itself.
const MAY_IMPORT = {
  core: [],
  api: ["core"],
  redux: ["core"],
  assets: ["utils"],
  config: [],
  utils: [],
  components: ["assets", "utils", "core"],
  hooks: ["redux", "core"],
  screens: [
    "core",
    "redux",
    "assets",
    "config",
    "utils",
    "components",
    "hooks",
  ],
  navigation: ["screens", "components", "hooks", "config", "assets", "utils"],
};

const zones = Object.entries(MAY_IMPORT).map(([folder, allowed]) => ({
  target: `./src/${folder}`,
  from: "./src",
  except: [folder, ...allowed].map((name) => `./${name}`),
}));

// Node and browsers have these, so no test would notice.
const message = "Hermes lacks this.";
const NOT_IN_HERMES = [
  ...[
    "toSorted",
    "toSpliced",
    "toReversed",
    "isWellFormed",
    "toWellFormed",
  ].map((property) => ({ property, message })),
  ...[
    "Object.groupBy",
    "Map.groupBy",
    "Array.fromAsync",
    "Promise.withResolvers",
    "Intl.Segmenter",
    "Intl.ListFormat",
    "Intl.RelativeTimeFormat",
    "Intl.PluralRules",
    "Intl.DisplayNames",
  ]
    .map((name) => name.split("."))
    .map(([object, property]) => ({ object, property, message })),
];

const coreRules = (...libraries) => ({
  "no-restricted-syntax": [
    "error",
    {
      selector: `ImportDeclaration[source.value!=/^(\\.|date-fns.|(${libraries.join("|")})$)/]`,
      message: `This part of the core imports only the core, date-fns, ${libraries.join(" and ")}.`,
    },
    {
      selector:
        "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now'], MemberExpression[property.name='random']",
      message: "The core has no clock and no randomness.",
    },
  ],
});

module.exports = {
  root: true,
  extends: ["eslint:recommended", "@react-native"],
  plugins: ["import"],
  env: { es2022: true },
  globals: { TextEncoder: "readonly" },
  ignorePatterns: ["dist", "build", "!.eslintrc.js"],
  settings: {
    "import/resolver": {
      alias: {
        map: Object.entries(aliases),
        extensions: [".js", ".jsx", ".mjs", ".json"],
      },
    },
    "import/extensions": [".js", ".jsx", ".mjs"],
    "import/ignore": ["node_modules"],
  },
  rules: {
    "react/react-in-jsx-scope": "off",
    "react-native/no-unused-styles": "error",
    // The resolver cannot read these packages' export maps; the bundlers check them.
    "import/no-unresolved": [
      "error",
      { ignore: ["^lucide-react-native/icons/", "^vite$", "^node:", "^d3-"] },
    ],
    "import/named": "error",
    "import/default": "error",
    "import/namespace": "error",
    "import/no-cycle": ["error", { ignoreExternal: true }],
    "import/no-restricted-paths": ["error", { zones }],
  },
  overrides: [
    { files: ["*.mjs"], parser: "@babel/eslint-parser" },
    {
      files: [
        "*.web.js",
        "*.web.jsx",
        "web/**",
        "browser-tests/**",
        "bench/**",
      ],
      env: { browser: true },
    },
    {
      files: [
        "./*.js",
        "*.mjs",
        "bin/**",
        "scripts/**",
        "bench/**",
        "browser-tests/**",
        "__tests__/**",
      ],
      env: { node: true },
    },
    {
      files: ["src/**", "App.js"],
      rules: {
        "no-restricted-properties": ["error", ...NOT_IN_HERMES],
        "no-restricted-globals": [
          "error",
          { name: "structuredClone", message },
        ],
      },
    },
    { files: ["src/core/**"], rules: coreRules("valibot") },
    { files: ["src/core/sheets/**"], rules: coreRules("valibot", "papaparse") },
  ],
};
