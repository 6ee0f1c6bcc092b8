import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { LocationState } from "../../hooks/useCurrentLocation";
import { useAdapters } from "../../hooks/useRuntime";
import { formatCoordinates } from "../../services/sites/coordinates";
import { Notice } from "../ui";

/** Shows the GPS fix, or why there is none. */
export function LocationNotice({ state }: { state: LocationState }): ReactElement {
  const { t } = useTranslation();
  const { system } = useAdapters();
  if (typeof state !== "string") {
    return <Notice tone="success" messages={[t("field.location.found", { coordinates: formatCoordinates(state) })]} />;
  }
  const settingsAction = { label: t("field.location.allow"), onPress: () => system.openSettings() };
  return (
    <Notice
      tone={state === "pending" ? "info" : "warning"}
      messages={[t(`field.location.${state}`)]}
      action={state === "permission_denied" ? settingsAction : undefined}
    />
  );
}
