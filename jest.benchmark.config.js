module.exports = {
  ...require("./jest.config"),
  testMatch: ["<rootDir>/test/**/*.benchmark.ts?(x)"],
  testTimeout: 600_000,
};
