import { type ReactElement, useState } from "react";
import { ControlRow } from "@/components/ui/ControlRow";
import { Screen } from "@/components/ui/Screen";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { useRouteParams } from "@/hooks/useAppNavigation";
import { useNeckView } from "@/hooks/useNeckView";
import { useTranslation } from "@/hooks/useTranslation";
import { ChordSearch } from "./ChordSearch";
import { NoteSearch } from "./NoteSearch";

const SOURCES = ["chord", "notes"] as const;

export default function ScaleSearchScreen(): ReactElement {
  const { t } = useTranslation();
  const params = useRouteParams<"ScaleSearch">();
  const { view } = useNeckView();
  const [source, setSource] = useState<(typeof SOURCES)[number]>("chord");
  // A URL that repeats the parameter delivers an array.
  const [query, setQuery] = useState(String(params?.chord ?? `${view.tonic}7`));
  const [pitchClasses, setPitchClasses] = useState<number[]>([]);

  return (
    <Screen title={t("theory.scaleSearch.title")} wide>
      <ControlRow>
        <SegmentedControl
          label={t("theory.scaleSearch.source")}
          options={SOURCES.map((value) => ({
            value,
            label: t(`theory.scaleSearch.sources.${value}`),
          }))}
          value={source}
          onChange={setSource}
          segmentWidth={124}
        />
      </ControlRow>
      {source === "chord" ? (
        <ChordSearch query={query} onChange={setQuery} />
      ) : (
        <NoteSearch pitchClasses={pitchClasses} onChange={setPitchClasses} />
      )}
    </Screen>
  );
}
