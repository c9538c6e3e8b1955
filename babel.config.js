module.exports = {
  presets: ["babel-preset-expo"],
  // drizzle-kit's migration index imports the SQL files as strings.
  plugins: [["inline-import", { extensions: [".sql"] }]],
};
