import type { ReactElement } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { RowGroup } from "@/components/ui/RowGroup";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { useTranslation } from "@/hooks/useTranslation";
import { DRUM_PITCHES_BY_DIGIT } from "@/lib/editor/drumPads";
import { SHORTCUT_ACTIONS, SHORTCUTS } from "@/lib/editor/shortcuts";
import { updateEditorPreferences } from "@/store/editor/preferencesSlice";
import { selectIsDrumTrack } from "@/store/editor/selectors";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { getDrumName } from "../getDrumName";

const REPORTS_EVERY_KEY = Platform.OS === "web";

function ShortcutRow({ label, keys }: { label: string; keys: readonly string[] }): ReactElement {
  const { t } = useTranslation();
  const workingKeys = REPORTS_EVERY_KEY ? keys.slice(0, 2) : keys.slice(0, 1);
  const keyNames = workingKeys.map((key) =>
    key === " " ? t("editor.keyboard.space") : key.replace(/^[A-Z]$/, "Shift+$&"),
  );
  return (
    <View style={styles.row}>
      <AppText style={styles.label}>{label}</AppText>
      <AppText variant="mono" color="textSecondary">
        {keyNames.join(t("editor.keyboard.separator"))}
      </AppText>
    </View>
  );
}

export function KeyboardSettings(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isEnabled = useAppSelector((state) => state.editorPreferences.hardwareKeyboard);
  const isDrumTrack = useAppSelector(selectIsDrumTrack);
  return (
    <>
      {!REPORTS_EVERY_KEY && (
        <RowGroup>
          <SwitchRow
            label={t("editor.keyboard.enable")}
            description={t("editor.keyboard.enableDescription")}
            value={isEnabled}
            onChange={(hardwareKeyboard) => dispatch(updateEditorPreferences({ hardwareKeyboard }))}
          />
        </RowGroup>
      )}
      <Card>
        {isDrumTrack ? (
          DRUM_PITCHES_BY_DIGIT.map((drumPitch, digit) => (
            <ShortcutRow key={digit} label={getDrumName(t, drumPitch)} keys={[String(digit)]} />
          ))
        ) : (
          <ShortcutRow label={t("editor.keyboard.fret")} keys={["0–9"]} />
        )}
        {SHORTCUT_ACTIONS.map((action) => (
          <ShortcutRow
            key={action}
            label={t(`editor.actions.${action}`)}
            keys={SHORTCUTS[action]}
          />
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 12 },
  label: { flex: 1 },
});
