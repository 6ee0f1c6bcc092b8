import { buildFormData, sendRequest } from "../../support/apiClient";

/** Returns `METHOD /path` without the name of the variant. */
export function getRouteName(requestName) {
  return requestName.split(" ", 2).join(" ");
}

function formatValue(value) {
  return (typeof value === "object" ? JSON.stringify(value) : String(value)).toWellFormed();
}

function formatFields(fields = {}) {
  const definedEntries = Object.entries(fields).filter(([, value]) => value !== undefined);
  return Object.fromEntries(definedEntries.map(([name, value]) => [name, formatValue(value)]));
}

function encodeForm(form) {
  const { file = "", ...fields } = formatFields(form);
  return buildFormData(fields, file, "upload");
}

export function sendRouteRequest(server, requestName, { params, query, body, form }, headers) {
  const [method, pathPattern] = requestName.split(" ");
  const path = pathPattern.replace(/{(\w+)}/g, (_match, name) => encodeURIComponent(formatValue(params[name])));
  const url = `${path}?${new URLSearchParams(formatFields(query))}`;
  return form
    ? sendRequest(server, method, url, encodeForm(form), headers)
    : sendRequest(server, method, url, JSON.stringify(body), { ...headers, "content-type": "application/json" });
}

/** Returns `{ path, value }` for every property and array element below `container`. */
export function listFields(container, parentPath = []) {
  if (typeof container !== "object" || container === null) {
    return [];
  }
  return Object.entries(container).flatMap(([key, value]) => {
    const path = [...parentPath, key];
    return [{ path, value }, ...listFields(value, path)];
  });
}

export function replaceField(request, path, value) {
  const copy = structuredClone(request);
  const parent = path.slice(0, -1).reduce((container, key) => container[key], copy);
  parent[path.at(-1)] = value;
  return copy;
}
