import { type ReactElement, useState } from "react";
import { CapsuleButton } from "@/components/ui/CapsuleButton";
import { RowGroup } from "@/components/ui/RowGroup";
import { StepperRow } from "@/components/ui/StepperRow";
import { useTranslation } from "@/hooks/useTranslation";
import { transposeScore } from "@/lib/score/edits/transpose";
import { mergeFields } from "@/lib/score/edits/voices";
import { selectOpenScore } from "@/store/editor/selectors";
import { useAppSelector } from "@/store/hooks";
import { NameField } from "../NameField";
import { useRunCommand } from "../useRunCommand";
import { SignatureSettings } from "./SignatureSettings";

const MAX_TRANSPOSITION_SEMITONES = 12;

export function SongSettings(): ReactElement {
  const { t } = useTranslation();
  const runCommand = useRunCommand();
  const currentTitle = useAppSelector((state) => selectOpenScore(state).title);
  const [semitones, setSemitones] = useState(0);

  function renameSong(title: string): void {
    void runCommand(({ score }) => ({ score: mergeFields(score, { title }), undoGroup: "title" }));
  }

  async function transposeSong(): Promise<void> {
    const isApplied = await runCommand(({ score }, tunings) =>
      transposeScore(score, semitones, tunings),
    );
    if (isApplied) setSemitones(0);
  }

  return (
    <>
      <NameField label={t("editor.song.name")} initialName={currentTitle} onChange={renameSong} />
      <SignatureSettings measureIndex={0} />
      <RowGroup>
        <StepperRow
          label={t("editor.song.transposeBy")}
          description={t("editor.song.transposeDescription")}
          value={semitones}
          valueText={semitones > 0 ? `+${semitones}` : undefined}
          minimum={-MAX_TRANSPOSITION_SEMITONES}
          maximum={MAX_TRANSPOSITION_SEMITONES}
          onChange={setSemitones}
        />
      </RowGroup>
      <CapsuleButton
        label={t("editor.song.transpose")}
        disabled={semitones === 0}
        onPress={() => void transposeSong()}
      />
    </>
  );
}
