const ES_MODULE_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "@gorhom",
  "@mapbox",
  "@shopify",
  "d3-",
  "geolib",
  "internmap",
  "kdbush",
  "lineclip",
  "pbf",
  "quick-lru",
  "standard-navigation",
  "supercluster",
];

module.exports = {
  preset: "jest-expo",
  roots: ["<rootDir>/src", "<rootDir>/test"],
  testMatch: ["<rootDir>/test/**/*.test.ts?(x)"],
  setupFilesAfterEnv: ["<rootDir>/test/setup.ts"],
  // The first test that renders a route transforms the whole app when the cache is cold.
  testTimeout: 300_000,
  moduleNameMapper: {
    "\\.pmtiles$": "<rootDir>/test/fakes/assetModule.ts",
    "^@/(assets|data|dev|test)/(.*)$": "<rootDir>/$1/$2",
    "^@/(.*)$": "<rootDir>/src/$1",
  },
  transform: { "\\.mjs$": "babel-jest" },
  transformIgnorePatterns: [`node_modules/(?!(${ES_MODULE_PACKAGES.join("|")}))`],
};
