import { randomBytes, randomUUID } from "node:crypto";
import request from "supertest";

export const createToken = () => randomBytes(32).toString("hex");

export const createPayload = (byteCount) =>
  randomBytes(byteCount).toString("base64");

export const createRecord = (fields) => ({
  id: randomUUID(),
  updatedAt: 1000,
  revision: randomUUID(),
  deleted: false,
  payload: createPayload(64),
  ...fields,
});

export const createRecords = (count, fields) =>
  Array.from({ length: count }, () => createRecord(fields));

export const createClient = ({ url }, token = createToken()) => {
  const sendRequest = (method, path) =>
    request(url)[method](path).auth(token, { type: "bearer" });
  return {
    token,
    sendRequest,
    putRecords: (records) =>
      sendRequest("put", "/sync/records").send({ records }),
    getRecords: (since = 0) =>
      sendRequest("get", "/sync/records").query({ since }),
    deleteAll: () => sendRequest("delete", "/sync/all"),
  };
};
