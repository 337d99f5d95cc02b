const TRANSFORMED_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "standard-navigation",
  "@shopify/flash-list",
  "@gorhom",
  "@bacons",
  "supercluster",
  "kdbush",
];
const transformIgnorePatterns = [`node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`];

const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["<rootDir>/tests/phone/**/*.test.js"],
  moduleNameMapper: { "\\.db$": "<rootDir>/tests/support/referenceAsset.cjs" },
  resolver: "react-native-worklets/jest/resolver.js",
  setupFiles: ["<rootDir>/tests/support/setUp.js", "<rootDir>/tests/support/setUpPhone.js"],
  transformIgnorePatterns,
});

export default {
  testTimeout: 60_000,
  globalSetup: "<rootDir>/tests/support/buildReferenceOnce.cjs",
  projects: [
    {
      displayName: "node",
      testEnvironment: "node",
      testMatch: ["<rootDir>/tests/**/*.test.js"],
      testPathIgnorePatterns: ["<rootDir>/tests/phone/"],
      setupFiles: ["<rootDir>/tests/support/setUp.js"],
      transform: {
        "\\.js$": [
          "babel-jest",
          { configFile: false, plugins: ["@babel/plugin-transform-modules-commonjs"] },
        ],
      },
      transformIgnorePatterns,
    },
    phone("ios"),
    phone("android"),
  ],
};
