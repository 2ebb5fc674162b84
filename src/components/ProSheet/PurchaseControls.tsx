import { type ReactElement, useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import { CapsuleButton } from "@/components/ui/CapsuleButton";
import { ControlRow } from "@/components/ui/ControlRow";
import { Notice } from "@/components/ui/Notice";
import { useFeedback } from "@/hooks/useFeedback";
import { useServices } from "@/hooks/useServices";
import { useTranslation } from "@/hooks/useTranslation";
import { track } from "@/store/analytics/track";
import { useAppDispatch } from "@/store/hooks";

export function PurchaseControls(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { purchase } = useServices();
  const { showToast } = useFeedback();
  const [price, setPrice] = useState<string | null>(null);
  const [isWaiting, setIsWaiting] = useState(false);
  const [outcomeMessage, setOutcomeMessage] = useState<string | null>(null);

  useEffect(() => {
    void purchase.getPrice().then(setPrice);
  }, [purchase]);

  function showOutcome(message: string, isUnlocked: boolean): void {
    setIsWaiting(false);
    // These controls go away once Pro is unlocked, so success is told in a toast.
    if (isUnlocked) showToast({ message });
    else setOutcomeMessage(message);
  }

  async function buyPro(): Promise<void> {
    setIsWaiting(true);
    const outcome = await purchase.buy();
    dispatch(track("purchase_finished", { outcome }));
    showOutcome(t(`pro.purchaseOutcomes.${outcome}`), outcome === "purchased");
  }

  async function restorePro(): Promise<void> {
    setIsWaiting(true);
    const outcome = await purchase.restore();
    showOutcome(t(`pro.restoreOutcomes.${outcome}`), outcome === "restored");
  }

  if (!purchase.hasStore) return <Notice message={t("pro.phoneOnly")} />;

  const message = isWaiting ? t("pro.waiting") : outcomeMessage;
  return (
    <>
      {message !== null && <Notice message={message} />}
      <ControlRow>
        <CapsuleButton large label={t("pro.restore")} disabled={isWaiting} onPress={restorePro} />
        <CapsuleButton
          large
          variant="primary"
          label={price === null ? t("pro.buy") : t("pro.buyWithPrice", { price })}
          disabled={isWaiting}
          onPress={buyPro}
          style={styles.buyButton}
        />
      </ControlRow>
    </>
  );
}

const styles = StyleSheet.create({
  buyButton: { flexGrow: 1 },
});
