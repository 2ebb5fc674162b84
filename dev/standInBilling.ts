import { createEmitter } from "@/lib/common/emitter";
import { PRO_PRODUCT_ID } from "@/services/purchase/createPurchaseService";
import type { StoreBilling, StorePurchase } from "@/services/purchase/types";
import type { KeyValueStorage } from "@/services/storage/types";

const PURCHASES_KEY = "purchases";

/** A store that sells Pro at a fixed price and answers as `outcome` says. */
export class StandInBilling implements StoreBilling {
  outcome: "succeed" | "fail" | "cancel" | "hang" | "pend" = "succeed";
  private readonly changeEmitter = createEmitter();

  constructor(private readonly accountStorage: KeyValueStorage) {}

  /** Changes the account as another device, an approval or a refund would. */
  async setPurchaseState(state: StorePurchase["state"]): Promise<void> {
    await this.writePurchases([
      { id: "stand-in-purchase", productId: PRO_PRODUCT_ID, state, isAcknowledged: false },
    ]);
  }

  notifyPurchasesChanged(): void {
    this.changeEmitter.emitEvent();
  }

  async getPrice(): Promise<string> {
    return "$14.99";
  }

  async startPurchase(): ReturnType<StoreBilling["startPurchase"]> {
    switch (this.outcome) {
      case "succeed":
        await this.setPurchaseState("purchased");
        return "completed";
      case "pend":
        await this.setPurchaseState("pending");
        return "pending";
      case "cancel":
        return "cancelled";
      case "hang":
        return new Promise(() => {});
      case "fail":
        throw new Error("The stand-in store refused the purchase");
    }
  }

  async queryPurchases(): Promise<StorePurchase[]> {
    const records = await this.accountStorage.getMany([PURCHASES_KEY]);
    return JSON.parse(records[PURCHASES_KEY] ?? "[]");
  }

  async syncPurchases(): Promise<void> {
    if (this.outcome === "fail") throw new Error("The stand-in store refused to synchronise");
  }

  async acknowledgePurchase(): Promise<void> {
    const purchases = await this.queryPurchases();
    await this.writePurchases(purchases.map((purchase) => ({ ...purchase, isAcknowledged: true })));
  }

  addListener(_eventName: "onPurchasesChanged", listener: () => void): { remove: () => void } {
    return { remove: this.changeEmitter.addListener(listener) };
  }

  private writePurchases(purchases: StorePurchase[]): Promise<void> {
    return this.accountStorage.setMany({ [PURCHASES_KEY]: JSON.stringify(purchases) });
  }
}
