import { hasPermission, MODULES, type Language, type Permission } from "@ottempera/domain";
import type { TFunction } from "i18next";

import type { RouteParams } from "./routes";
import type { IconName } from "../components/ui";
import type { Profile } from "../stores/accountStore";

export interface DrawerEntry {
  label: string;
  icon: IconName;
  name: keyof RouteParams;
  params?: { moduleKey: string };
  permission?: Permission;
}

interface DrawerSection {
  title: string | null;
  entries: DrawerEntry[];
}

/** Returns the entries that the member's role can open, with one for each enabled module. */
export function listDrawerSections(
  t: TFunction,
  language: Language,
  { member, enabledModuleKeys }: Profile,
): DrawerSection[] {
  const moduleEntries = MODULES.filter(({ key, isCore }) => !isCore && enabledModuleKeys.includes(key)).map(
    ({ key, name, icon }): DrawerEntry => ({
      label: name[language],
      icon: icon as IconName,
      name: "ModuleHome",
      params: { moduleKey: key },
    }),
  );
  const sections: DrawerSection[] = [
    {
      title: null,
      entries: [
        { label: t("navigation.dashboard"), icon: "dashboard", name: "Dashboard" },
        { label: t("navigation.processes"), icon: "account-tree", name: "ProcessList" },
        { label: t("navigation.activities"), icon: "task-alt", name: "ActivityList" },
        { label: t("navigation.approvals"), icon: "approval", name: "ApprovalList", permission: "approvals.read" },
        { label: t("navigation.sites"), icon: "place", name: "SiteList" },
        { label: t("navigation.assets"), icon: "inventory-2", name: "AssetList" },
        { label: t("navigation.nonConformities"), icon: "report-problem", name: "NonConformityList" },
        { label: t("navigation.auditLog"), icon: "history", name: "AuditLog", permission: "auditLog.read" },
      ],
    },
    {
      title: t("navigation.complianceSection"),
      entries: [{ label: t("navigation.controls"), icon: "gavel", name: "Controls" }, ...moduleEntries],
    },
    {
      title: t("navigation.administrationSection"),
      entries: [
        {
          label: t("navigation.organization"),
          icon: "business",
          name: "Organization",
          permission: "organization.write",
        },
        { label: t("navigation.modules"), icon: "extension", name: "ModuleList", permission: "organization.write" },
        {
          label: t("navigation.templates"),
          icon: "content-copy",
          name: "TemplateList",
          permission: "organization.write",
        },
        { label: t("navigation.dataTransfer"), icon: "import-export", name: "DataTransfer", permission: "exports.run" },
      ],
    },
    { title: null, entries: [{ label: t("navigation.settings"), icon: "settings", name: "Settings" }] },
  ];
  return sections
    .map(({ title, entries }) => ({
      title,
      entries: entries.filter((entry) => hasPermission(member.role, entry.permission ?? "records.read")),
    }))
    .filter(({ entries }) => entries.length > 0);
}
