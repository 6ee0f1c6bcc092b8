import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { ParseKeys } from "i18next";
import type { ComponentType } from "react";

import type { RouteParams } from "../navigation/routes";

export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;

/** The screen and the header title of each route of an area. */
export type RouteTable<Params> = {
  [Name in keyof Params & keyof RouteParams]: { component: ComponentType<ScreenProps<Name>>; titleKey: ParseKeys };
};
