import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import type { ReactElement, Ref } from "react";
import { Freeze } from "react-freeze";
import { useIsScreenCovered } from "@/hooks/useIsScreenCovered";

/**
 * Pauses the list on a covered screen. A browser measures its rows as zero high there, so that
 * FlashList would mount all of them.
 */
export function RecyclerList<Item>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
): ReactElement {
  const isCovered = useIsScreenCovered();
  return (
    <Freeze freeze={isCovered}>
      <FlashList {...props} />
    </Freeze>
  );
}
