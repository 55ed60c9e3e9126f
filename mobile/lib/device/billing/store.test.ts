import * as iap from "expo-iap";
import { Platform } from "react-native";

import { getProfile } from "@/lib/store/records";
import { newProfile, server, settled, signInAfresh } from "@/test/memoryDevice";

import { billing } from ".";

jest.mock("@/lib/session/device", () => jest.requireActual("@/test/memoryDevice"));
jest.mock("expo-iap", () => {
  const listenTo = (listeners: () => Set<unknown>) => (listener) => {
    listeners().add(listener);
    return { remove: () => listeners().delete(listener) };
  };
  return {
    ErrorCode: jest.requireActual("expo-iap/build/types").ErrorCode,
    purchaseUpdatedListener: listenTo(() => mockOnPurchase),
    purchaseErrorListener: listenTo(() => mockOnError),
    fetchProducts: jest.fn(),
    finishTransaction: jest.fn(),
    getAvailablePurchases: jest.fn(),
    initConnection: jest.fn(),
    isEligibleForIntroOfferIOS: jest.fn(),
    requestPurchase: jest.fn(),
    restorePurchases: jest.fn(),
  };
});
jest.useFakeTimers();

const mockOnPurchase = new Set<(purchase: object) => void>();
const mockOnError = new Set<(error: object) => void>();
const store = jest.mocked(iap);

const bought = {
  id: "1",
  productId: "coach.annual",
  purchaseState: "purchased",
  purchaseToken: "t",
};
const appleTrial = {
  type: "introductory",
  paymentMode: "free-trial",
  period: { unit: "week", value: 1 },
};
const appleProducts = [
  { platform: "ios", id: "coach.weekly", displayPrice: "£3" },
  {
    platform: "ios",
    id: "coach.annual",
    displayPrice: "£50",
    subscriptionGroupIdIOS: "group",
    subscriptionOffers: [appleTrial],
  },
];
const playOffer = (offerTokenAndroid: string, ...pricingPhaseList: object[]) => ({
  offerTokenAndroid,
  pricingPhasesAndroid: { pricingPhaseList },
});
const yearly = { billingPeriod: "P1Y", formattedPrice: "£50", priceAmountMicros: "50000000" };
const freeFortnight = { billingPeriod: "P2W", formattedPrice: "Free", priceAmountMicros: "0" };

function onAndroid(...subscriptionOffers: object[]) {
  jest.replaceProperty(Platform, "OS", "android");
  const product = {
    platform: "android",
    id: "coach.annual",
    displayPrice: "Free",
    subscriptionOffers,
  };
  store.fetchProducts.mockResolvedValue([product] as never);
}

function storeAnswers(listeners: Set<(event: object) => void>, event: object) {
  store.requestPurchase.mockImplementation(async () => {
    listeners.forEach((listener) => listener(event));
    return [];
  });
}

const serverRefuses = (status: number, code: string) =>
  server.mockReturnValue([status, { error: { code, message: code } }]);

beforeEach(async () => {
  jest.restoreAllMocks();
  Object.values(store)
    .filter(jest.isMockFunction)
    .forEach((mock) => mock.mockReset());
  await signInAfresh();
  server.mockReturnValue([200, { profile: newProfile({ tier: "subscriber" }) }]);
  store.fetchProducts.mockResolvedValue(appleProducts as never);
  store.restorePurchases.mockResolvedValue();
  storeAnswers(mockOnPurchase, bought);
});

test("Apple's plans come annual first, with a trial only for those who may have it", async () => {
  store.isEligibleForIntroOfferIOS.mockResolvedValueOnce(true).mockResolvedValueOnce(false);
  expect(await billing.getPlans()).toEqual([
    { id: "annual", price: "£50", trialDays: 7 },
    { id: "weekly", price: "£3", trialDays: null },
  ]);
  expect((await billing.getPlans())[0]!.trialDays).toBeNull();
  store.fetchProducts.mockResolvedValue([]);
  await expect(billing.getPlans()).rejects.toThrow("none of the plans");
});

test("Play sells its trial at the lasting price, or else the base plan", async () => {
  onAndroid(playOffer("base", yearly), playOffer("trial", freeFortnight, yearly));
  expect(await billing.getPlans()).toMatchObject([{ price: "£50", trialDays: 14 }]);
  await billing.purchase("annual");
  expect(store.requestPurchase.mock.calls[0]![0].request.google).toEqual({
    skus: ["coach.annual"],
    obfuscatedAccountId: getProfile().id,
    subscriptionOffers: [{ sku: "coach.annual", offerToken: "trial" }],
  });
  expect(server).toHaveBeenCalledWith("/billing/verify", { store: "google", purchaseToken: "t" });

  onAndroid(playOffer("base", yearly));
  expect(await billing.getPlans()).toMatchObject([{ offerToken: "base", trialDays: null }]);
});

test("a purchase names the account, and is verified and finished once", async () => {
  const stop = billing.watch(() => {});
  expect(await billing.purchase("annual")).toBe("subscribed");
  stop();
  expect(store.requestPurchase.mock.calls[0]![0]).toMatchObject({
    type: "subs",
    request: { apple: { sku: "coach.annual", appAccountToken: getProfile().id } },
  });
  expect(server.mock.calls).toEqual([["/billing/verify", { store: "apple", purchaseToken: "t" }]]);
  expect(store.finishTransaction).toHaveBeenCalledTimes(1);
  expect([getProfile().tier, mockOnPurchase.size, mockOnError.size]).toEqual(["subscriber", 0, 0]);
});

test("a purchase that no listener reports is taken from the result", async () => {
  store.requestPurchase.mockResolvedValue(bought as never);
  expect(await billing.purchase("annual")).toBe("subscribed");
});

test("what the server could not verify stays unfinished, until the next refresh", async () => {
  server.mockReturnValueOnce([503, { error: { code: "store_unavailable", message: "Later." } }]);
  await expect(billing.purchase("annual")).rejects.toThrow("Later.");
  expect(store.finishTransaction).not.toHaveBeenCalled();

  store.getAvailablePurchases.mockResolvedValue([bought] as never);
  await billing.entitlement();
  expect([getProfile().tier, store.finishTransaction.mock.calls.length]).toEqual(["subscriber", 1]);
});

test("a pending purchase gives nothing until the store completes it", async () => {
  const stop = billing.watch(() => {});
  storeAnswers(mockOnPurchase, { ...bought, purchaseState: "pending" });
  expect(await billing.purchase("annual")).toBe("pending");
  expect(server).not.toHaveBeenCalled();
  mockOnPurchase.forEach((listener) => listener(bought));
  await settled();
  stop();
  expect(getProfile().tier).toBe("subscriber");
});

test.each([
  ["user-cancelled", "cancelled"],
  ["deferred-payment", "pending"],
  ["already-owned", "subscribed"],
])("the store's %s is %s", async (code, outcome) => {
  store.getAvailablePurchases.mockResolvedValue([bought] as never);
  storeAnswers(mockOnError, { code });
  expect(await billing.purchase("annual")).toBe(outcome);
});

test("restoring finds nothing, an ended subscription, or another account's", async () => {
  store.getAvailablePurchases.mockResolvedValueOnce([]).mockResolvedValue([bought] as never);
  expect(await billing.restore()).toBe("none");
  serverRefuses(409, "receipt_in_use");
  await expect(billing.restore()).rejects.toMatchObject({ code: "receipt_in_use" });
  expect(store.finishTransaction).not.toHaveBeenCalled();
  serverRefuses(422, "subscription_inactive");
  expect(await billing.restore()).toBe("none");
  expect([getProfile().tier, store.finishTransaction.mock.calls.length]).toEqual(["free", 1]);
});
