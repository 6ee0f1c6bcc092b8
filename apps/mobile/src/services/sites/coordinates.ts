import { latitudeSchema, longitudeSchema, type Site } from "@ottempera/domain";
import { z } from "zod";

import type { Coordinates } from "../../adapters/location";

/** About 10 cm, which is finer than any phone's fix. */
const DECIMAL_PLACES = 6;
const pointSchema = z.tuple([latitudeSchema, longitudeSchema]).transform(([lat, lon]) => ({ lat, lon }));

/** Returns text such as `44.222600, 12.040800`, or an empty string without a point. */
export function formatCoordinates({ lat, lon }: Pick<Site, "lat" | "lon">): string {
  return lat === null || lon === null ? "" : `${lat.toFixed(DECIMAL_PLACES)}, ${lon.toFixed(DECIMAL_PLACES)}`;
}

/** Reads a latitude and a longitude with decimal points or decimal commas. Returns null for any other text. */
export function parseCoordinates(text: string): Coordinates | null {
  const separator = text.includes(".") ? /[\s,;]+/ : /,?[\s;]+/;
  const numbers = text
    .split(separator)
    .filter(Boolean)
    .map((part) => Number(part.replace(",", ".")));
  return pointSchema.safeParse(numbers).data ?? null;
}
