import { hash, randomBytes } from "node:crypto";

export function generateToken(): string {
  return randomBytes(32).toString("base64url");
}

/** A token has 256 random bits, so an unsalted fast hash is enough to make a copy of the database useless. */
export function hashToken(token: string): string {
  return hash("sha256", token);
}
