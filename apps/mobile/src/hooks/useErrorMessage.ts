import { ApiError } from "@ottempera/domain";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";

import { NetworkError } from "../api/errors";

/** Returns the function that gives the user's message for anything thrown. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return useCallback(
    (error) => {
      if (error instanceof ApiError) {
        return t(`errors.${error.code}`, { count: error.details?.count as number | undefined, replace: error.details });
      }
      if (error instanceof NetworkError) {
        return t("errors.network");
      }
      // The user's message cannot name the cause, so the device log must.
      console.error(error);
      return t("errors.unexpected");
    },
    [t],
  );
}
