import { defineConfig } from "@hey-api/openapi-ts";

export default defineConfig({
  input: "./server/openapi.yaml",
  output: "src/api/generated",
  plugins: [{ name: "@hey-api/client-axios", throwOnError: true }, "@hey-api/sdk"],
});
