import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useIsFocused } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { type ComponentType, type ReactElement, useState } from "react";
import { TabBarInsetContext } from "@/hooks/useBottomInset";
import { IsScreenCoveredContext } from "@/hooks/useIsScreenCovered";
import { useReducedMotion } from "@/hooks/useReducedMotion";
import { track } from "@/store/analytics/track";
import { useAppDispatch } from "@/store/hooks";
import { createRouteScreen } from "./createRouteScreen";
import { FloatingTabBar } from "./FloatingTabBar";
import type { RouteDefinition } from "./routeDefinition";
import { STACK_ROUTES, TAB_ROUTES } from "./routes";
import { TabScreenLayout } from "./TabScreenLayout";
import type { HomeTabParamList, RootStackParamList } from "./types";

const ESTIMATED_TAB_BAR_HEIGHT = 70;

const Tabs = createBottomTabNavigator<HomeTabParamList>();
const Stack = createNativeStackNavigator<RootStackParamList>();

function createScreens<Name extends string>(
  routes: Record<Name, RouteDefinition>,
): { name: Name; component: ComponentType }[] {
  const names = Object.keys(routes) as Name[];
  return names.map((name) => ({ name, component: createRouteScreen(routes[name]) }));
}

const TAB_SCREENS = createScreens(TAB_ROUTES);
const STACK_SCREENS = createScreens(STACK_ROUTES);

function HomeTabs(): ReactElement {
  const dispatch = useAppDispatch();
  const [tabBarHeight, setTabBarHeight] = useState(ESTIMATED_TAB_BAR_HEIGHT);
  return (
    <TabBarInsetContext value={tabBarHeight}>
      <Tabs.Navigator
        backBehavior="fullHistory"
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <TabScreenLayout>{children}</TabScreenLayout>}
        screenListeners={({ route }) => ({
          focus: () => dispatch(track("tab_viewed", { tab: route.name })),
        })}
        tabBar={(props) => <FloatingTabBar {...props} onHeightChange={setTabBarHeight} />}
      >
        {TAB_SCREENS.map(({ name, component }) => (
          <Tabs.Screen key={name} name={name} component={component} />
        ))}
      </Tabs.Navigator>
    </TabBarInsetContext>
  );
}

function StackScreenLayout({ children }: { children: ReactElement }): ReactElement {
  const isFocused = useIsFocused();
  return <IsScreenCoveredContext value={!isFocused}>{children}</IsScreenCoveredContext>;
}

export function RootNavigator(): ReactElement {
  const animation = useReducedMotion() ? "none" : "slide_from_right";
  // By default iOS 26 goes back on a swipe from anywhere, which takes drags from the neck and sliders.
  const screenOptions = { headerShown: false, animation, fullScreenGestureEnabled: false } as const;
  return (
    <Stack.Navigator
      screenOptions={screenOptions}
      screenLayout={({ children }) => <StackScreenLayout>{children}</StackScreenLayout>}
    >
      <Stack.Screen name="Home" component={HomeTabs} />
      {STACK_SCREENS.map(({ name, component }) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
}
