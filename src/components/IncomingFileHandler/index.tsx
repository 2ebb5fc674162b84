import { type ReactElement, useEffect } from "react";
import { Linking } from "react-native";
import { JobProgressPopup } from "@/components/JobProgressPopup";
import { useScoreImport } from "@/hooks/useScoreImport";
import { useStableCallback } from "@/hooks/useStableCallback";
import { useTranslation } from "@/hooks/useTranslation";

/** iOS hands over a file URL and Android a content URI. Other URLs are links to screens. */
const FILE_URL_PATTERN = /^(file|content):/;

/** Imports the files that other apps send through "Open with". */
export function IncomingFileHandler(): ReactElement {
  const { t } = useTranslation();
  const { importIncomingScore, progress, cancelImport } = useScoreImport();
  const importScore = useStableCallback(importIncomingScore);

  useEffect(() => {
    // A new import would cancel the running one, so files that arrive together are queued.
    let lastImport = Promise.resolve();
    function handleUrl(url: string | null): void {
      if (url && FILE_URL_PATTERN.test(url)) lastImport = lastImport.then(() => importScore(url));
    }

    void Linking.getInitialURL().then(handleUrl);
    const subscription = Linking.addEventListener("url", ({ url }) => handleUrl(url));
    return () => subscription.remove();
  }, [importScore]);

  return (
    <JobProgressPopup title={t("files.importing")} progress={progress} onCancel={cancelImport} />
  );
}
