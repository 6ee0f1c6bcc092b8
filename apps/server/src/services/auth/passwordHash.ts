import { hash, verify } from "@node-rs/argon2";

/** Keyboards differ in whether they send an accented letter as one code point or two. */
function normalizePassword(password: string): string {
  return password.normalize("NFKC");
}

/** Uses the library's defaults: argon2id, 19 MiB, 2 iterations. */
export function hashPassword(password: string): Promise<string> {
  return hash(normalizePassword(password));
}

/** Takes as long without a `passwordHash` as with one, so the response time does not reveal which users exist. */
export async function verifyPassword(passwordHash: string | null | undefined, password: string): Promise<boolean> {
  if (!passwordHash) {
    await hashPassword(password);
    return false;
  }
  return verify(passwordHash, normalizePassword(password));
}
