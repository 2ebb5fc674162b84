import { useFocusEffect } from "@react-navigation/native";
import { type ReactElement, useCallback } from "react";
import { AppText } from "@/components/ui/AppText";
import { useServices } from "@/hooks/useServices";
import type { Lesson } from "@/lib/course/types";
import { HandPicture } from "./HandPicture";
import { NeckPicture } from "./NeckPicture";
import { TabPicture } from "./TabPicture";

/** A lesson's live picture, with the controls that play its example. */
export function Picture({ lesson: { picture, title } }: { lesson: Lesson }): ReactElement {
  const { transport } = useServices();
  // A preview that is still sounding would be scored by the exercise that follows.
  useFocusEffect(useCallback(() => () => transport.stopPreviews(), [transport]));
  return (
    <>
      {picture.kind === "hand" && <HandPicture {...picture} />}
      {picture.kind === "neck" && <NeckPicture {...picture} />}
      {picture.kind === "tab" && <TabPicture tab={picture} title={title} />}
      <AppText variant="description" color="textSecondary" centered>
        {picture.caption}
      </AppText>
    </>
  );
}
