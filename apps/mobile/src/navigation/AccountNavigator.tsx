import { createDrawerNavigator } from "@react-navigation/drawer";
import {
  CommonActions,
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme,
} from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { useContext, useEffect, useEffectEvent, useState, type ReactElement } from "react";
import { BackHandler, Platform, useWindowDimensions } from "react-native";

import { OverlayHost } from "../components/ui";
import { useIsTablet } from "../hooks/useIsTablet";
import { ColorSchemeContext, useColors } from "../theme";
import { AccountEffects } from "./AccountEffects";
import type { DrawerEntry } from "./drawerEntries";
import { DrawerMenu } from "./DrawerMenu";
import { MainStack } from "./MainStack";
import type { RouteParams } from "./routes";

const DRAWER_WIDTH = 288;
/** A permanent drawer narrows to leave the screens the width of a small phone. */
const MIN_SCREEN_WIDTH = 360;
const Drawer = createDrawerNavigator();

function useNavigationTheme(): Theme {
  const { primary, page, card, text, border } = useColors();
  const baseTheme = useContext(ColorSchemeContext) === "dark" ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, primary, background: page, card, text, border } };
}

export function AccountNavigator(): ReactElement {
  const navigationRef = useNavigationContainerRef<RouteParams>();
  const isTablet = useIsTablet();
  const { width } = useWindowDimensions();
  const drawerWidth = isTablet ? Math.min(DRAWER_WIDTH, width - MIN_SCREEN_WIDTH) : DRAWER_WIDTH;
  const [isReady, setIsReady] = useState(false);
  const [stackRoutes, setStackRoutes] = useState<{ name: string; params?: object }[]>([]);
  const rootRoute = stackRoutes[0] ?? { name: "Dashboard" };

  function replaceStack({ name, params }: Pick<DrawerEntry, "name" | "params">): void {
    navigationRef.dispatch(CommonActions.reset({ index: 0, routes: [{ name, params }] }));
  }

  // Android's back button returns to the Dashboard before it leaves the app.
  const handleBackPress = useEffectEvent(() => {
    const isHandled = !navigationRef.canGoBack() && rootRoute.name !== "Dashboard";
    if (isHandled) {
      replaceStack({ name: "Dashboard" });
    }
    return isHandled;
  });
  useEffect(() => {
    if (Platform.OS !== "android") {
      return;
    }
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => handleBackPress());
    return () => subscription.remove();
  }, []);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={useNavigationTheme()}
      onReady={() => setIsReady(true)}
      onStateChange={(state) => setStackRoutes(state?.routes[0]?.state?.routes ?? [])}
    >
      <StatusBar style="light" />
      <OverlayHost>
        <Drawer.Navigator
          screenOptions={{
            headerShown: false,
            drawerType: isTablet ? "permanent" : "front",
            drawerStyle: { width: drawerWidth, overflow: "hidden" },
            swipeEnabled: stackRoutes.length <= 1,
          }}
          drawerContent={({ navigation }) => (
            <DrawerMenu navigation={navigation} rootRoute={rootRoute} onSelect={replaceStack} />
          )}
        >
          <Drawer.Screen name="Main" component={MainStack} />
        </Drawer.Navigator>
        {isReady && <AccountEffects navigation={navigationRef} />}
      </OverlayHost>
    </NavigationContainer>
  );
}
