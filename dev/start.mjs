import concurrently from "concurrently";

const hasDatabase = Boolean(process.env.DATABASE_URL);
const serverPort = process.env.PORT ?? "4000";

const appCommand = {
  name: "app",
  command: "npm run start --workspace dev",
  env: hasDatabase ? { EXPO_PUBLIC_DEV_SYNC_PORT: serverPort } : {},
};

const serverCommand = {
  name: "server",
  command: "npm start --workspace server",
  env: { PORT: serverPort },
};

// `raw` gives Expo the terminal, which its QR code and keyboard commands require.
const { result } = concurrently(
  hasDatabase ? [appCommand, serverCommand] : [appCommand],
  {
    raw: true,
    killOthersOn: ["success", "failure"],
    successCondition: "first",
  },
);

// The command that failed has already printed its error.
result.catch(() => {
  process.exitCode = 1;
});
