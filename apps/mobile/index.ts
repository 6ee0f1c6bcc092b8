import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import { createElement, type ReactElement } from "react";

import { expoAdapters } from "./src/adapters/expo";
import { App } from "./src/App";

// `App` renders nothing until its storage is open, and then hides the splash screen itself.
void preventAutoHideAsync();

function Root(): ReactElement {
  return createElement(App, { adapters: expoAdapters });
}

registerRootComponent(Root);
