import type { ReactElement, ReactNode } from "react";
import { Grid } from "@/components/ui/Grid";
import { useLayout } from "@/hooks/useLayout";

/** Lays cards out in two columns on an upright tablet, where the list has the whole width. */
export function BrowserGrid({ children }: { children: ReactNode }): ReactElement {
  const { width, height, hasTwoColumns } = useLayout();
  return <Grid columnCount={hasTwoColumns && height >= width ? 2 : 1}>{children}</Grid>;
}
