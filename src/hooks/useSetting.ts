import { useAppSelector } from "@/store/hooks";
import type { Settings } from "@/store/settings/settingsSlice";

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useAppSelector((state) => state.settings[name]);
}
