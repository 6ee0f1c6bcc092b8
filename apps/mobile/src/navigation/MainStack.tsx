import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ComponentType, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppHeader } from "./AppHeader";
import { routes, type RouteParams } from "./routes";
import { SyncBanner } from "../components/layout";
import { Column } from "../components/ui";
import { hideErrorToast } from "../hooks/toast";

const Stack = createNativeStackNavigator<RouteParams>();

/** The screens that resolve rejected changes need no banner that leads to them. */
const ATTENTION_ROUTE_NAMES: string[] = ["PendingChanges", "PendingChange", "Conflict"];

/** One stack holds every screen, so any record can link to any other and Back retraces the path. */
export function MainStack(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Stack.Navigator
      initialRouteName="Dashboard"
      screenOptions={{ header: (props) => <AppHeader {...props} /> }}
      screenListeners={{ blur: () => Keyboard.dismiss(), focus: hideErrorToast }}
      screenLayout={({ route, navigation, children }) => (
        <Column
          isFlexible
          testID={`screen-${route.name}`}
          style={{ paddingLeft: insets.left, paddingRight: insets.right }}
        >
          <SyncBanner
            onOpenPendingChanges={
              ATTENTION_ROUTE_NAMES.includes(route.name) ? undefined : () => navigation.navigate("PendingChanges")
            }
          />
          {children}
        </Column>
      )}
    >
      {Object.entries(routes).map(([name, { component, titleKey }]) => (
        <Stack.Screen
          key={name}
          name={name as keyof RouteParams}
          component={component as ComponentType}
          options={{ title: t(titleKey) }}
        />
      ))}
    </Stack.Navigator>
  );
}
