import { useEffect, useState } from "react";
import type { Score } from "@/lib/score/types";
import { useAppDispatch } from "@/store/hooks";
import { readScore } from "@/store/library/thunks";

/** Returns undefined while loading, and null for no `scoreId` or a missing or unreadable score. */
export function useStoredScore(scoreId: string | undefined): Score | null | undefined {
  const dispatch = useAppDispatch();
  const [loaded, setLoaded] = useState<{ scoreId: string; score: Score | null }>();

  useEffect(() => {
    if (!scoreId) return;
    let isCurrent = true;
    void dispatch(readScore(scoreId))
      .catch(() => null)
      .then((score) => isCurrent && setLoaded({ scoreId, score }));
    return () => {
      isCurrent = false;
    };
  }, [dispatch, scoreId]);

  if (!scoreId) return null;
  return loaded?.scoreId === scoreId ? loaded.score : undefined;
}
