import { spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";
import { fileURLToPath } from "node:url";
import { createTestDatabase } from "./testDatabase.js";

export const SERVER_ENTRY_PATH = fileURLToPath(
  new URL("../../index.js", import.meta.url),
);

/** Spawns the server on a free loopback port. `stop` sends SIGTERM and resolves to the exit code. */
export const spawnServer = async (environment) => {
  const child = spawn(process.execPath, [SERVER_ENTRY_PATH], {
    env: {
      ...process.env,
      HOST: "127.0.0.1",
      PORT: "0",
      LOG_LEVEL: "info",
      NEW_INSTALLS_PER_ADDRESS_PER_HOUR: "1000",
      ...environment,
    },
    stdio: ["ignore", "pipe", "inherit"],
  });
  const exitPromise = once(child, "close").then(([exitCode]) => exitCode);
  const logLines = [];

  const port = await new Promise((resolve, reject) => {
    createInterface(child.stdout).on("line", (line) => {
      logLines.push(line);
      if (line.includes('"msg":"Listening"')) {
        resolve(JSON.parse(line).port);
      }
    });
    exitPromise.then((exitCode) =>
      reject(
        new Error(`The server exited with code ${exitCode} before listening`),
      ),
    );
  });

  const stop = () => {
    child.kill("SIGTERM");
    return exitPromise;
  };
  return {
    url: `http://127.0.0.1:${port}`,
    processId: child.pid,
    logLines,
    stop,
  };
};

/** Spawns the server on a new database, which `stop` drops. */
export const startTestServer = async (environment) => {
  const { databaseUrl, drop } = await createTestDatabase();
  const server = await spawnServer({
    DATABASE_URL: databaseUrl,
    ...environment,
  });
  const stop = async () => {
    const exitCode = await server.stop();
    await drop();
    return exitCode;
  };
  return { ...server, databaseUrl, stop };
};
