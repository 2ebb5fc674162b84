import ListFilter from "lucide-react-native/icons/list-filter";
import { type ReactElement, useState } from "react";
import { BottomSheet } from "@/components/ui/BottomSheet";
import { CapsuleButton } from "@/components/ui/CapsuleButton";
import { ControlRow } from "@/components/ui/ControlRow";
import { IconButton } from "@/components/ui/IconButton";
import { useTranslation } from "@/hooks/useTranslation";
import {
  hasActiveFilters,
  DEFAULT_FILTERS,
  FILTER_OPTIONS,
  type FilterName,
} from "@/lib/chords/filters";
import { ChipGroup } from "./ChipGroup";
import type { ChordFinderState } from "./useChordFinder";

const FILTER_NAMES: readonly FilterName[] = ["position", "barre", "inversion"];

export function FilterButton({ finder }: { finder: ChordFinderState }): ReactElement {
  const { filters, setFilters, voicings } = finder;
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isFiltering = hasActiveFilters(filters);
  const closeSheet = (): void => setIsSheetOpen(false);

  return (
    <>
      <IconButton
        icon={ListFilter}
        label={t("chords.filters.title")}
        selected={isFiltering}
        onPress={() => setIsSheetOpen(true)}
      />
      <BottomSheet
        visible={isSheetOpen}
        title={t("chords.filters.title")}
        size="content"
        onClose={closeSheet}
        footer={
          <ControlRow>
            <CapsuleButton
              label={t("chords.filters.clear")}
              disabled={!isFiltering}
              onPress={() => setFilters(DEFAULT_FILTERS)}
            />
            <CapsuleButton
              variant="primary"
              label={t("chords.filters.show", { count: voicings.length })}
              onPress={closeSheet}
            />
          </ControlRow>
        }
      >
        {FILTER_NAMES.map((name) => (
          <ChipGroup
            key={name}
            title={t(`chords.filters.names.${name}`)}
            options={FILTER_OPTIONS[name].map((value) => ({
              value,
              label: t(`chords.filters.options.${value}`),
            }))}
            value={filters[name]}
            onChange={(value) => setFilters({ ...filters, [name]: value })}
          />
        ))}
      </BottomSheet>
    </>
  );
}
