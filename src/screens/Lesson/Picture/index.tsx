import { useFocusEffect } from "@react-navigation/native";
import { lazy, type ReactElement, Suspense, useCallback } from "react";
import { AppText } from "@/components/ui/AppText";
import { LoadingView } from "@/components/ui/LoadingView";
import { useServices } from "@/hooks/useServices";
import type { Lesson } from "@/lib/course/types";
import { HandPicture } from "./HandPicture";
import { NeckPicture } from "./NeckPicture";

// The engraver loads only for a lesson that shows tab.
const TabPicture = lazy(() => import("./TabPicture"));

/** A lesson's live picture, with the controls that play its example. */
export function Picture({ lesson: { picture, title } }: { lesson: Lesson }): ReactElement {
  const { transport } = useServices();
  // A preview that is still sounding would be scored by the exercise that follows.
  useFocusEffect(useCallback(() => () => transport.stopPreviews(), [transport]));
  return (
    <>
      {picture.kind === "hand" && <HandPicture {...picture} />}
      {picture.kind === "neck" && <NeckPicture {...picture} />}
      {picture.kind === "tab" && (
        <Suspense fallback={<LoadingView />}>
          <TabPicture tab={picture} title={title} />
        </Suspense>
      )}
      <AppText variant="description" color="textSecondary" centered>
        {picture.caption}
      </AppText>
    </>
  );
}
