import type { SecureStoreAdapter } from "../../../apps/mobile/src/adapters/secureStore";

export function createFakeSecureStore(): SecureStoreAdapter {
  const valuesByKey = new Map<string, string>();

  return {
    getItem: async (key) => valuesByKey.get(key) ?? null,
    async setItem(key, value) {
      valuesByKey.set(key, value);
    },
    async deleteItem(key) {
      valuesByKey.delete(key);
    },
  };
}
