import type { ReactElement } from "react";
import { View } from "react-native";
import { createStyles, RADII } from "@/themes";
import type { Neck3DProps } from "./types";

export function Neck3D({ fallback, style }: Neck3DProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.stage, style]}>{fallback}</View>;
}

const useStyles = createStyles((colors) => ({
  stage: { borderRadius: RADII.tile, backgroundColor: colors.recessed },
}));
