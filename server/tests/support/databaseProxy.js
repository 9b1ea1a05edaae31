import { once } from "node:events";
import { connect, createServer } from "node:net";
import { pipeline } from "node:stream";

/** A loopback TCP proxy to the test database. `stop` and `start` look like a restart to its clients. */
export const startDatabaseProxy = async (databaseUrl) => {
  const { hostname, port } = new URL(databaseUrl);
  const sockets = new Set();
  const proxy = createServer((socket) => {
    sockets.add(socket);
    pipeline(socket, connect(port || 5432, hostname), socket, () =>
      sockets.delete(socket),
    );
  });

  const listenOnPort = (proxyPort) =>
    once(proxy.listen(proxyPort, "127.0.0.1"), "listening");
  await listenOnPort(0);
  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${proxy.address().port}`;

  const stop = () => {
    sockets.forEach((socket) => socket.destroy());
    return once(proxy.close(), "close");
  };
  return {
    databaseUrl: proxyUrl.href,
    start: () => listenOnPort(proxyUrl.port),
    stop,
  };
};
