import { readFileSync } from "node:fs";
import { parseEnv } from "node:util";

import { expect, it } from "vitest";

import { readDataDirectory, readHttpConfig, readMailConfig } from "./config";

const REQUIRED_VARIABLES = {
  PUBLIC_URL: "https://ottempera.example.com",
  SMTP_URL: "smtps://mail.example.com",
  MAIL_FROM: "ottempera@example.com",
};

function readConfig(variables) {
  const environment = { ...REQUIRED_VARIABLES, ...variables };
  return {
    DATA_DIRECTORY: readDataDirectory(environment),
    ...readHttpConfig(environment),
    ...readMailConfig(environment),
  };
}

it("listens on loopback and trusts no proxy by default", () => {
  expect(readConfig({})).toEqual({
    ...REQUIRED_VARIABLES,
    DATA_DIRECTORY: "data",
    HOST: "127.0.0.1",
    PORT: 3000,
    TRUST_PROXY: false,
    RATE_LIMIT_PER_MINUTE: 6000,
    LOG_LEVEL: "info",
  });
});

it.each([
  ["PORT", "", 3000],
  ["PUBLIC_URL", "https://example.com/ottempera/", "https://example.com/ottempera"],
  ["TRUST_PROXY", "false", false],
  ["TRUST_PROXY", "loopback, 192.0.2.0/24", ["loopback", "192.0.2.0/24"]],
])("reads %s=%j as %j", (name, value, expectedValue) => {
  expect(readConfig({ [name]: value })[name]).toEqual(expectedValue);
});

it.each([
  ["PUBLIC_URL", undefined],
  ["PUBLIC_URL", "ottempera.example.com"],
  ["PORT", "70000"],
  ["TRUST_PROXY", "nginx"],
  ["RATE_LIMIT_PER_MINUTE", "0"],
  ["SMTP_URL", "https://mail.example.com"],
  ["MAIL_FROM", "Ottempera"],
])("refuses %s=%j and names the variable", (name, value) => {
  expect(() => readConfig({ [name]: value })).toThrow(name);
});

it("keeps the password of an invalid SMTP_URL out of the error", () => {
  expect(() => readConfig({ SMTP_URL: "imap://user:secret@mail.example.com" })).toThrow(
    expect.objectContaining({ message: expect.not.stringContaining("secret") }),
  );
});

it("has a valid value for every variable in .env.example", () => {
  const exampleVariables = parseEnv(readFileSync(".env.example", "utf8"));

  expect(Object.keys(readConfig(exampleVariables)).sort()).toEqual(Object.keys(exampleVariables).sort());
});
