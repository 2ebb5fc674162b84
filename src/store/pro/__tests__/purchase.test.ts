import { createTestServices } from "@test/createTestServices";
import { createPurchaseService } from "@/services/purchase/createPurchaseService";
import { connectServices } from "@/store/connectServices";
import { createAppStore } from "@/store/createAppStore";
import { recordToolOpen } from "../proSlice";

let billing;
let purchase;
let storage;
let store;
let isOnline;

beforeEach(async () => {
  jest.useFakeTimers();
  isOnline = true;
  const services = createTestServices();
  ({ billing, storage } = services);
  purchase = createPurchaseService(billing, async () => isOnline);
  store = await createAppStore(services);
  connectServices(store, { ...services, purchase });
});

afterEach(() => jest.useRealTimers());

test("a purchase is acknowledged only after the unlock is in storage", async () => {
  let storedStateAtAcknowledgement;
  billing.acknowledgePurchase = async () => {
    storedStateAtAcknowledgement = JSON.parse(storage.rows.get("state:pro")).state;
  };

  await purchase.buy();

  expect(storedStateAtAcknowledgement.unlocked).toBe(true);
});

test.each([
  ["fail", "failed"],
  ["cancel", "cancelled"],
  ["pend", "pending"],
  ["hang", "timedOut"],
])(
  "a store that answers %s gives %s and changes nothing",
  async (storeOutcome, expectedOutcome) => {
    store.dispatch(recordToolOpen("pdfExport"));
    billing.outcome = storeOutcome;

    const outcome = purchase.buy();
    await jest.advanceTimersByTimeAsync(120_000);

    expect(await outcome).toBe(expectedOutcome);
    expect(store.getState().pro).toMatchObject({ unlocked: false, trialOpens: { pdfExport: 1 } });
  },
);

test("a success that arrives after the timeout still unlocks", async () => {
  billing.outcome = "hang";
  void purchase.buy();
  await jest.advanceTimersByTimeAsync(120_000);

  await billing.setPurchaseState("purchased");
  billing.notifyPurchasesChanged();
  await jest.advanceTimersByTimeAsync(0);

  expect(store.getState().pro.unlocked).toBe(true);
});

test("Restore reports an account without a purchase", async () => {
  expect(await purchase.restore()).toBe("notFound");
});

describe("after a purchase", () => {
  beforeEach(() => purchase.buy());

  test("a refund locks Pro again", async () => {
    await billing.setPurchaseState("revoked");
    await purchase.isUnlocked();
    expect(store.getState().pro.unlocked).toBe(false);
  });

  test("a failed query leaves Pro unlocked", async () => {
    billing.queryPurchases = () => Promise.reject(new Error("Service unavailable"));
    await purchase.restore();
    expect(store.getState().pro.unlocked).toBe(true);
  });

  test("an empty answer while offline leaves Pro unlocked", async () => {
    isOnline = false;
    billing.queryPurchases = async () => [];
    await purchase.isUnlocked();
    expect(store.getState().pro.unlocked).toBe(true);
  });

  test("opening a tool spends no free open", () => {
    store.dispatch(recordToolOpen("pdfExport"));
    expect(store.getState().pro.trialOpens).toEqual({});
  });
});
