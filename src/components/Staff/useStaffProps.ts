import { createContext, useContext } from "react";
import type { StaffProps } from "./types";

export const StaffPropsContext = createContext<StaffProps | null>(null);

export function useStaffProps(): StaffProps {
  const props = useContext(StaffPropsContext);
  if (!props) throw new Error("useStaffProps must be called inside StaffPropsContext");
  return props;
}
