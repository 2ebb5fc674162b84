import { runWithTimeout, TimeoutError } from "@/lib/common/timeout";
import type {
  EntitlementListener,
  PurchaseOutcome,
  PurchaseService,
  RestoreOutcome,
  StoreBilling,
} from "./types";

export const PRO_PRODUCT_ID = "app.fretwren.pro";
const QUERY_TIMEOUT_MS = 15_000;
/** Long enough to enter a password or a card. A result that comes later still unlocks. */
const USER_FLOW_TIMEOUT_MS = 120_000;

/** Holds every purchase decision. `storeBilling` is null where there is no store. */
export function createPurchaseService(
  storeBilling: StoreBilling | null,
  checkIsOnline: () => Promise<boolean>,
): PurchaseService {
  let entitlementListener: EntitlementListener | null = null;

  function getBilling(): StoreBilling {
    if (!storeBilling) throw new Error("This platform has no store billing");
    return storeBilling;
  }

  async function isUnlocked(): Promise<boolean> {
    const purchases = await runWithTimeout(getBilling().queryPurchases(), QUERY_TIMEOUT_MS);
    const proPurchase = purchases.find(
      ({ productId, state }) => productId === PRO_PRODUCT_ID && state === "purchased",
    );
    if (!proPurchase) {
      // Offline, the store answers from a cache that may be empty, which is no proof of a refund.
      if (await checkIsOnline()) await entitlementListener?.(null);
      return false;
    }

    await entitlementListener?.(proPurchase.id);
    if (!proPurchase.isAcknowledged) {
      // A failed acknowledgement is repeated by the query at the next launch or resume.
      getBilling()
        .acknowledgePurchase(proPurchase.id)
        .catch(() => {});
    }
    return true;
  }

  async function purchasePro(): Promise<PurchaseOutcome> {
    const result = await getBilling().startPurchase(PRO_PRODUCT_ID);
    if (result === "cancelled" || result === "pending") return result;
    return (await isUnlocked()) ? "purchased" : "pending";
  }

  async function restorePro(): Promise<RestoreOutcome> {
    await getBilling().syncPurchases();
    return (await isUnlocked()) ? "restored" : "notFound";
  }

  async function runUserFlow<Outcome>(
    startFlow: () => Promise<Outcome>,
  ): Promise<Outcome | "offline" | "timedOut" | "failed"> {
    try {
      if (!(await checkIsOnline())) return "offline";
      return await runWithTimeout(startFlow(), USER_FLOW_TIMEOUT_MS);
    } catch (error) {
      return error instanceof TimeoutError ? "timedOut" : "failed";
    }
  }

  return {
    hasStore: storeBilling !== null,
    isUnlocked,
    buy: () => runUserFlow(purchasePro),
    restore: () => runUserFlow(restorePro),

    async getPrice() {
      try {
        return await runWithTimeout(getBilling().getPrice(PRO_PRODUCT_ID), QUERY_TIMEOUT_MS);
      } catch {
        return null;
      }
    },

    setEntitlementListener(listener) {
      entitlementListener = listener;
      const subscription = storeBilling?.addListener("onPurchasesChanged", () => {
        // A failed query changes nothing.
        isUnlocked().catch(() => {});
      });
      return () => {
        entitlementListener = null;
        subscription?.remove();
      };
    },
  };
}
