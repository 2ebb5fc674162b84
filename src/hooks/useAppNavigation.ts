import { useNavigation, useRoute } from "@react-navigation/native";
import type { NativeStackNavigationProp } from "@react-navigation/native-stack";
import type { HomeTabParamList, RootStackParamList } from "@/navigation/types";

type AllParams = RootStackParamList & HomeTabParamList;

/** Returns the root stack's navigation. `popTo("Home", { screen })` opens a tab. */
export function useAppNavigation(): NativeStackNavigationProp<RootStackParamList> {
  return useNavigation();
}

/** Returns the calling screen's parameters. They may come from a link, so validate their values. */
export function useRouteParams<Name extends keyof AllParams>(): AllParams[Name] {
  return useRoute().params as AllParams[Name];
}
