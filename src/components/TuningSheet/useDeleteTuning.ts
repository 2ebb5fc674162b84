import type { TFunction } from "i18next";
import { useState } from "react";
import { useFeedback } from "@/hooks/useFeedback";
import { useTranslation } from "@/hooks/useTranslation";
import type { Tuning } from "@/lib/instrument/tuning";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { selectReplacementTuning } from "@/store/tunings/selectors";
import { deleteCustomTuning } from "@/store/tunings/thunks";

const MAX_NAMED_SCORE_COUNT = 8;

interface TuningDeletion {
  isDeleting: boolean;
  /** Names the affected scores, asks for confirmation and deletes the tuning. */
  deleteTuning: () => Promise<void>;
}

function formatTitles(scoreTitles: readonly string[], t: TFunction): string {
  const titles = scoreTitles
    .slice(0, MAX_NAMED_SCORE_COUNT)
    .map((title) => t("tuner.deletion.quotedTitle", { title }))
    .join(", ");
  const count = scoreTitles.length - MAX_NAMED_SCORE_COUNT;
  return count > 0 ? t("tuner.deletion.moreTitles", { titles, count }) : titles;
}

export function useDeleteTuning(
  tuning: Tuning,
  scoreTitles: readonly string[],
  onDeleted: () => void,
): TuningDeletion {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { confirmAction, showToast } = useFeedback();
  const replacementTuning = useAppSelector((state) => selectReplacementTuning(state, tuning.id));
  const [isDeleting, setIsDeleting] = useState(false);

  function describeConsequence(): string {
    if (scoreTitles.length === 0) return t("tuner.deletion.unused");
    return t("tuner.deletion.inUse", {
      count: scoreTitles.length,
      titles: formatTitles(scoreTitles, t),
      replacement: replacementTuning.name,
    });
  }

  async function deleteTuning(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t("tuner.deletion.title", { name: tuning.name }),
      message: describeConsequence(),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (!isConfirmed) return;

    setIsDeleting(true);
    try {
      await dispatch(deleteCustomTuning(tuning.id));
      showToast({ message: t("tuner.deletion.done", { name: tuning.name }) });
      onDeleted();
    } catch {
      showToast({ message: t("tuner.deletion.failed"), isError: true });
      setIsDeleting(false);
    }
  }

  return { isDeleting, deleteTuning };
}
