import { TextDecoder } from "node:util";

// The preset installs the phone's TextDecoder, which reads UTF-8 only. The server's font parser needs Node's.
Object.defineProperty(globalThis, "TextDecoder", { value: TextDecoder });
