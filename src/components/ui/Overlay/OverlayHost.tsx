// Overlays are drawn in the app's own view tree. React Native's Modal is not used because iOS
// cannot present one while another is open or closing, nor show a share sheet at that moment.
import { createContext, type ReactElement, type ReactNode, useCallback, useState } from "react";
import { StyleSheet, View } from "react-native";
import { getInertProps } from "./getInertProps";

/** Shows `content` as the overlay `overlayId`, or removes that overlay for null. */
type SetOverlay = (overlayId: string, content: ReactNode | null) => void;

export const SetOverlayContext = createContext<SetOverlay | null>(null);
export const IsTopOverlayContext = createContext(false);
/** True for the screens while a sheet, dialog or menu covers them. */
export const HasOverlayContext = createContext(false);

export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const [overlays, setOverlays] = useState<ReadonlyMap<string, ReactNode>>(new Map());

  const setOverlay = useCallback<SetOverlay>((overlayId, content) => {
    setOverlays((currentOverlays) => {
      const nextOverlays = new Map(currentOverlays);
      if (content === null) nextOverlays.delete(overlayId);
      else nextOverlays.set(overlayId, content);
      return nextOverlays;
    });
  }, []);

  // `collapsable={false}` keeps phones from rebuilding the native views when the props change.
  return (
    <SetOverlayContext value={setOverlay}>
      <View collapsable={false} style={styles.app} {...getInertProps(overlays.size > 0)}>
        <HasOverlayContext value={overlays.size > 0}>{children}</HasOverlayContext>
      </View>
      {[...overlays].map(([overlayId, content], index) => {
        const isTop = index === overlays.size - 1;
        return (
          <View
            key={overlayId}
            collapsable={false}
            style={[StyleSheet.absoluteFill, styles.overlay]}
            {...getInertProps(!isTop)}
          >
            <IsTopOverlayContext value={isTop}>{content}</IsTopOverlayContext>
          </View>
        );
      })}
    </SetOverlayContext>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1 },
  overlay: { overflow: "hidden" },
});
