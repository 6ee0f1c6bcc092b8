import { registerRootComponent } from "expo";
import { createElement, type ReactElement } from "react";

import { expoAdapters } from "./src/adapters/expo";
import { App } from "./src/App";

function Root(): ReactElement {
  return createElement(App, { adapters: expoAdapters });
}

registerRootComponent(Root);
