import Search from "lucide-react-native/icons/search";
import type { ReactElement } from "react";
import { EmptyState } from "@/components/ui/EmptyState";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { useTheoryLinks } from "@/hooks/useTheoryLinks";
import { useTranslation } from "@/hooks/useTranslation";
import type { RootedScale } from "@/lib/theory/scaleMatching";
import { formatNotes } from "@/lib/theory/spelling";

export function ScaleResults({ scales }: { scales: readonly RootedScale[] }): ReactElement {
  const { t } = useTranslation();
  const { openOnNeck } = useTheoryLinks();
  if (scales.length === 0) {
    return (
      <EmptyState
        icon={Search}
        title={t("theory.scaleSearch.noScalesTitle")}
        message={t("theory.scaleSearch.noScales")}
      />
    );
  }
  return (
    <>
      <SectionHeading title={t("theory.scaleSearch.results", { count: scales.length })} />
      <RowGroup>
        {scales.map((scale) => (
          <ListRow
            key={scale.label}
            label={scale.label}
            description={formatNotes(scale)}
            onPress={() => openOnNeck(scale.root, scale.patternId)}
          />
        ))}
      </RowGroup>
    </>
  );
}
