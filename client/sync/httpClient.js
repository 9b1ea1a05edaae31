import * as v from "valibot";
import { createStatusError, SyncError, throwIfAborted } from "./errors";

export const REQUEST_TIMEOUT_MS = 10_000;

// Decryption authenticates the other fields of each record.
const pageSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    records: v.array(v.looseObject({ id: v.string(), revision: v.string() })),
    cursor: v.pipe(v.number(), v.safeInteger()),
    hasNextPage: v.boolean(),
    epoch: v.pipe(v.number(), v.safeInteger()),
  }),
);

/** Resolves to the response and its body, both received within `timeoutMs`. */
const fetchText = async (url, { signal, timeoutMs, ...options }) => {
  throwIfAborted(signal);
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  const timeoutId = setTimeout(abortRequest, timeoutMs);
  signal?.addEventListener("abort", abortRequest);
  try {
    const response = await fetch(url, {
      ...options,
      credentials: "omit",
      signal: controller.signal,
    });
    return { response, text: await response.text() };
  } catch {
    throwIfAborted(signal);
    throw new SyncError(controller.signal.aborted ? "timeout" : "unreachable");
  } finally {
    clearTimeout(timeoutId);
    signal?.removeEventListener("abort", abortRequest);
  }
};

/** The three calls of the sync protocol. Each rejects with a `SyncError`, unless `signal` aborts it. */
export const createHttpClient = (
  serverUrl,
  { timeoutMs = REQUEST_TIMEOUT_MS } = {},
) => {
  const baseUrl = serverUrl.replace(/\/+$/, "");

  const sendRequest = async (method, path, { token, signal, body }) => {
    const { response, text } = await fetchText(`${baseUrl}${path}`, {
      method,
      headers: {
        Authorization: `Bearer ${token}`,
        ...(body && { "Content-Type": "application/json" }),
      },
      body: body && JSON.stringify(body),
      signal,
      timeoutMs,
    });
    // A proxy's 200 page must not pass for the 204 that confirms a write.
    if (response.status !== (method === "GET" ? 200 : 204)) {
      const retryAfterSeconds = Number(response.headers.get("Retry-After"));
      throw createStatusError(response.status, retryAfterSeconds * 1000 || 0);
    }
    return text;
  };

  return {
    getRecords: async ({ since, ...request }) => {
      const path = `/sync/records?since=${since}`;
      const page = v.safeParse(
        pageSchema,
        await sendRequest("GET", path, request),
      );
      if (!page.success) {
        throw new SyncError("server", { status: 200 });
      }
      return page.output;
    },
    putRecords: async ({ records, ...request }) => {
      await sendRequest("PUT", "/sync/records", {
        ...request,
        body: { records },
      });
    },
    deleteAll: async (request) => {
      await sendRequest("DELETE", "/sync/all", request);
    },
  };
};
