import concurrently from "concurrently";

await concurrently(
  [{ name: "app", command: "npm run start --workspace dev" }],
  { raw: true },
).result;
