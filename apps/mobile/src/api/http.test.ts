import { afterEach, beforeEach, expect, it, vi } from "vitest";

import { NetworkError } from "./errors";
import { createHttpClient } from "./http";
import type { Adapters } from "../adapters";

let requestConfig;
let sendResponse;
let response;

beforeEach(async () => {
  vi.useFakeTimers();
  const deferResponse = (config) =>
    new Promise((resolve, reject) => {
      requestConfig = config;
      sendResponse = () => resolve({ status: 200, data: '{"isStored":true}', headers: {}, config });
      config.signal.addEventListener("abort", () => reject(new Error("aborted")));
    });
  const client = createHttpClient({ http: deferResponse } as Adapters, "https://ottempera.example.com");
  response = client.sendRequest({ method: "GET", path: "/sync" }).catch((error) => error);
  await vi.advanceTimersByTimeAsync(0);
});

afterEach(() => vi.useRealTimers());

it("times out after 20 seconds without progress", async () => {
  vi.advanceTimersByTime(19_999);
  expect(requestConfig.signal.aborted).toBe(false);

  vi.advanceTimersByTime(1);
  expect(await response).toBeInstanceOf(NetworkError);
});

it.each(["onUploadProgress", "onDownloadProgress"])("waits longer while %s reports progress", async (listenerName) => {
  vi.advanceTimersByTime(15_000);
  requestConfig[listenerName]();
  vi.advanceTimersByTime(15_000);
  sendResponse();

  expect(await response).toEqual({ isStored: true });
});

it("leaves no timer behind when progress is reported after the response", async () => {
  sendResponse();
  await response;

  requestConfig.onDownloadProgress();

  expect(vi.getTimerCount()).toBe(0);
});
