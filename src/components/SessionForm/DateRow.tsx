import CalendarDays from "lucide-react-native/icons/calendar-days";
import { type ReactElement, useState } from "react";
import { PracticeCalendar } from "@/components/PracticeCalendar";
import { BottomSheet } from "@/components/ui/BottomSheet";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { useTranslation } from "@/hooks/useTranslation";
import type { EpochDay } from "@/lib/journal/days";
import { formatDay } from "@/lib/journal/formatDay";

interface DateRowProps {
  day: EpochDay;
  onChange: (day: EpochDay) => void;
}

export function DateRow({ day, onChange }: DateRowProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = t("journal.entry.date");

  function selectDay(selectedDay: EpochDay): void {
    setIsSheetOpen(false);
    onChange(selectedDay);
  }

  return (
    <>
      <RowGroup>
        <ListRow
          icon={CalendarDays}
          label={label}
          value={formatDay(day, "medium")}
          onPress={() => setIsSheetOpen(true)}
        />
      </RowGroup>
      <BottomSheet visible={isSheetOpen} title={label} onClose={() => setIsSheetOpen(false)}>
        <PracticeCalendar selectedDay={day} onPressDay={selectDay} />
      </BottomSheet>
    </>
  );
}
