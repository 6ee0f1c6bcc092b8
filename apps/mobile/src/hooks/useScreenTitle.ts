import { useLayoutEffect } from "react";

import { useAppNavigation } from "./useAppNavigation";

/** Replaces the route's default header title. */
export function useScreenTitle(title: string): void {
  const navigation = useAppNavigation();
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);
}
