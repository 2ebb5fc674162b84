import { useIsFocused } from "@react-navigation/native";
import FileX from "lucide-react-native/icons/file-x";
import { type ReactElement, useEffect, useState } from "react";
import { CapsuleButton } from "@/components/ui/CapsuleButton";
import { EmptyState } from "@/components/ui/EmptyState";
import { LoadingView } from "@/components/ui/LoadingView";
import { Screen } from "@/components/ui/Screen";
import { useAppNavigation, useRouteParams } from "@/hooks/useAppNavigation";
import { useTranslation } from "@/hooks/useTranslation";
import { closeScore, openScore } from "@/store/editor/openScore";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { Workspace } from "./Workspace";

function ScoreLoader({ scoreId }: { scoreId: string }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const [failure, setFailure] = useState<"missing" | "unreadable" | null>(null);

  // Only the editor in front may open its score, because the store holds one at a time.
  useEffect(() => {
    if (!isFocused || failure) return;
    const controller = new AbortController();
    dispatch(openScore(scoreId, controller.signal)).then(
      (exists) => setFailure(exists ? null : "missing"),
      () => setFailure("unreadable"),
    );
    return () => controller.abort();
  }, [dispatch, scoreId, isFocused, failure]);

  return (
    <Screen title={t("editor.title")}>
      {failure ? (
        <EmptyState
          icon={FileX}
          title={t(`editor.${failure}Title`)}
          message={t(`editor.${failure}Message`)}
        >
          {failure === "unreadable" && (
            <CapsuleButton label={t("common.tryAgain")} onPress={() => setFailure(null)} />
          )}
          <CapsuleButton
            label={t("editor.openLibrary")}
            variant="primary"
            onPress={() => navigation.popTo("Home", { screen: "Tabs" })}
          />
        </EmptyState>
      ) : (
        <LoadingView />
      )}
    </Screen>
  );
}

export default function EditorScreen(): ReactElement {
  const { scoreId } = useRouteParams<"Editor">();
  const dispatch = useAppDispatch();
  const isOpen = useAppSelector((state) => state.editor.score?.id === scoreId);

  useEffect(() => () => dispatch(closeScore(scoreId)), [dispatch, scoreId]);

  return isOpen ? <Workspace key={scoreId} /> : <ScoreLoader key={scoreId} scoreId={scoreId} />;
}
