import type { Unsubscribe } from "@/lib/common/emitter";

export type PurchaseOutcome =
  | "purchased"
  | "pending"
  | "cancelled"
  | "offline"
  | "timedOut"
  | "failed";

export type RestoreOutcome = "restored" | "notFound" | "offline" | "timedOut" | "failed";

/** Receives the purchase's id, or null once the store confirms that Pro is not owned. */
export type EntitlementListener = (purchaseId: string | null) => Promise<void>;

export interface PurchaseService {
  /** False in a browser, which has no store. */
  hasStore: boolean;
  /** Resolves to the store's formatted price, or null while the store cannot be reached. */
  getPrice: () => Promise<string | null>;
  buy: () => Promise<PurchaseOutcome>;
  restore: () => Promise<RestoreOutcome>;
  /** Asks the store, and passes the answer to the listener. Rejects if the store gives none. */
  isUnlocked: () => Promise<boolean>;
  /** Also reports late results. A purchase is acknowledged only after `listener` resolves. */
  setEntitlementListener: (listener: EntitlementListener) => Unsubscribe;
}

export interface StorePurchase {
  id: string;
  productId: string;
  state: "purchased" | "pending" | "revoked";
  isAcknowledged: boolean;
}

/** The calls of the stores' own billing, as `modules/store-billing` exposes them. */
export interface StoreBilling {
  getPrice: (productId: string) => Promise<string>;
  startPurchase: (
    productId: string,
  ) => Promise<"completed" | "alreadyOwned" | "pending" | "cancelled">;
  queryPurchases: () => Promise<StorePurchase[]>;
  /** Refreshes the store's records. It may ask the user to sign in. */
  syncPurchases: () => Promise<void>;
  acknowledgePurchase: (purchaseId: string) => Promise<void>;
  addListener: (eventName: "onPurchasesChanged", listener: () => void) => { remove: () => void };
}
