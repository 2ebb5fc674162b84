import type { ReactElement } from "react";

/** On phones the navigator detaches inactive tabs by itself. */
export function TabScreenLayout({ children }: { children: ReactElement }): ReactElement {
  return children;
}
