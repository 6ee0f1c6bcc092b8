import type { ProcessFilter } from "../../services/processes/list";
import type { RouteTable } from "../routeTypes";
import { ProcessDetailScreen } from "./ProcessDetailScreen";
import type { ProcessPreset } from "./processForm";
import { ProcessFormScreen } from "./ProcessFormScreen";
import { ProcessListScreen } from "./ProcessListScreen";
import { TemplateFormScreen } from "./TemplateFormScreen";
import { TemplateListScreen } from "./TemplateListScreen";

export type ProcessRouteParams = {
  ProcessList: ProcessFilter | undefined;
  ProcessDetail: { processId: string };
  /** With `processId` it edits; the other fields preset a new process. */
  ProcessForm: ({ processId?: string } & ProcessPreset) | undefined;
  TemplateList: undefined;
  TemplateForm: { templateId?: string };
};

export const processRoutes: RouteTable<ProcessRouteParams> = {
  ProcessList: { component: ProcessListScreen, titleKey: "navigation.processes" },
  ProcessDetail: { component: ProcessDetailScreen, titleKey: "processes.detailTitle" },
  ProcessForm: { component: ProcessFormScreen, titleKey: "processes.new" },
  TemplateList: { component: TemplateListScreen, titleKey: "navigation.templates" },
  TemplateForm: { component: TemplateFormScreen, titleKey: "processes.templates.new" },
};
