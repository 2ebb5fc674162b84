import { type ReactElement, useState } from "react";
import { BottomSheet } from "@/components/ui/BottomSheet";
import { TextField } from "@/components/ui/TextField";
import { useTranslation } from "@/hooks/useTranslation";
import { MAX_BPM, MIN_BPM } from "@/lib/metronome/setup";
import { parseBpm } from "@/lib/metronome/tempo";

interface TempoSheetProps {
  visible: boolean;
  bpm: number;
  onChange: (bpm: number) => void;
  onClose: () => void;
}

export function TempoSheet({ visible, bpm, onChange, onClose }: TempoSheetProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState("");
  const [rejectedText, setRejectedText] = useState<string | null>(null);

  function closeSheet(): void {
    setText("");
    setRejectedText(null);
    onClose();
  }

  function submitTempo(): void {
    const typedBpm = text === "" ? bpm : parseBpm(text);
    if (typedBpm === null) {
      setRejectedText(text);
      return;
    }
    onChange(typedBpm);
    closeSheet();
  }

  const errorMessage = t("metronome.tempo.error", { minimum: MIN_BPM, maximum: MAX_BPM });
  return (
    <BottomSheet
      visible={visible}
      title={t("metronome.tempo.title")}
      size="content"
      onClose={closeSheet}
      onConfirm={submitTempo}
    >
      <TextField
        autoFocus
        label={t("metronome.tempo.field")}
        value={text}
        placeholder={String(bpm)}
        error={text === rejectedText ? errorMessage : undefined}
        inputMode="numeric"
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={setText}
        onSubmitEditing={submitTempo}
      />
    </BottomSheet>
  );
}
