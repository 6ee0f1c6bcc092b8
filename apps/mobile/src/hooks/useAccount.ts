import { hasPermission, type Permission } from "@ottempera/domain";
import { createContext, useContext } from "react";
import { useStore } from "zustand";

import type { AccountState, Profile } from "../stores/accountStore";
import type { Account } from "../sync/account";

interface ActiveAccount {
  account: Account;
  profile: Profile;
}

/** Provided once the selected account has completed its first sync. */
export const AccountContext = createContext<ActiveAccount | null>(null);

function useActiveAccount(): ActiveAccount {
  const activeAccount = useContext(AccountContext);
  if (!activeAccount) {
    throw new Error("useActiveAccount requires an AccountContext provider");
  }
  return activeAccount;
}

export function useAccount(): Account {
  return useActiveAccount().account;
}

export function useProfile(): Profile {
  return useActiveAccount().profile;
}

export function useAccountState<Value>(selectValue: (state: AccountState) => Value): Value {
  return useStore(useAccount().store, selectValue);
}

/** Hiding a control is a convenience; the server checks every request. */
export function usePermission(permission: Permission): boolean {
  return hasPermission(useProfile().member.role, permission);
}
