import expo from "eslint-config-expo/flat.js";
import globals from "globals";

// A layer may import only from those after it.
const LAYERS = [
  "screens",
  "components",
  "hooks",
  "runtime",
  "watch",
  "device",
  "feed",
  "logbook",
  "reference",
  "sky",
];
const PLAIN_NODE_LAYERS = ["watch", "feed", "logbook", "reference", "sky"];

const folder = (layer) => `./src/${layer}`;
const zones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: folder(layer),
    from: LAYERS.slice(0, index + 1).map(folder),
  })),
  { target: "./src/*.js", from: LAYERS.map(folder) },
  { target: folder("watch"), from: folder("device") },
  { target: "./src", from: ["./scripts", "./tests"] },
];
const extensions = [".js", ".ios.js", ".android.js", ".web.js", ".json", ".ts", ".tsx"];

export default [
  { ignores: ["dist/", "ios/", "android/", ".expo/", "test-results/", "assets/reference/"] },
  ...expo,
  {
    settings: {
      "import/resolver": { node: { extensions }, typescript: { extensions } },
      "import/ignore": ["node_modules"],
    },
    rules: {
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": ["error", { zones }],
      // The reference database is built after linting.
      "import/no-unresolved": ["error", { ignore: ["\\.db$"] }],
      "no-empty": "error",
      "no-unused-vars": ["error", { ignoreRestSiblings: true }],
      "prefer-const": "error",
    },
  },
  {
    files: PLAIN_NODE_LAYERS.map((layer) => `src/${layer}/**`),
    rules: {
      "no-restricted-imports": [
        "error",
        {
          paths: ["react", "react-native"],
          patterns: [{ group: ["expo*"], message: "This layer also runs in plain Node." }],
        },
      ],
    },
  },
  {
    files: ["scripts/**", "tests/**", "plugins/**", "*.config.js", "**/*.cjs"],
    languageOptions: { globals: globals.node },
  },
  { files: ["tests/**"], languageOptions: { globals: globals.jest } },
];
