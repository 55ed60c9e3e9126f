import { PLAN_IDS, type PlanId, PRODUCT_IDS } from "@habit-coach/core/schemas/billing";
import {
  fetchProducts,
  isEligibleForIntroOfferIOS,
  type ProductSubscription,
  type ProductSubscriptionAndroid,
  type ProductSubscriptionIOS,
} from "expo-iap";

import type { BillingPlan } from "./types";

export interface Offer extends BillingPlan {
  /** Which of its offers Google Play should sell. */
  offerToken?: string | null;
}

const DAYS_IN: Record<string, number> = { D: 1, W: 7, M: 30, Y: 365 };

/** Days in an ISO 8601 period such as "P1W". */
function daysIn(period: string): number {
  return [...period.matchAll(/(\d+)([DWMY])/g)].reduce(
    (days, [, count, unit]) => days + Number(count) * DAYS_IN[unit!]!,
    0,
  );
}

async function appleOffer(id: PlanId, product: ProductSubscriptionIOS): Promise<Offer> {
  const trial = product.subscriptionOffers?.find(
    ({ type, paymentMode }) => type === "introductory" && paymentMode === "free-trial",
  );
  const group = product.subscriptionGroupIdIOS;
  const eligible = trial?.period && group && (await isEligibleForIntroOfferIOS(group));
  const trialDays = eligible
    ? daysIn(`${trial.period!.value}${trial.period!.unit[0]!.toUpperCase()}`)
    : null;
  return { id, price: product.displayPrice, trialDays };
}

/** Play lists only the offers that this user may take. The last phase is the lasting price. */
function playOffer(id: PlanId, product: ProductSubscriptionAndroid): Offer | undefined {
  const offers = product.subscriptionOffers.map((offer) => ({
    offerToken: offer.offerTokenAndroid,
    phases: offer.pricingPhasesAndroid?.pricingPhaseList ?? [],
  }));
  const trial = offers.find(
    ({ phases }) => phases.length === 2 && Number(phases[0]!.priceAmountMicros) === 0,
  );
  const offer = trial ?? offers.find(({ phases }) => phases.length === 1);
  return (
    offer && {
      id,
      offerToken: offer.offerToken,
      price: offer.phases.at(-1)!.formattedPrice,
      trialDays: trial ? daysIn(trial.phases[0]!.billingPeriod) : null,
    }
  );
}

/** The plans that the store sells to this user, annual first. */
export async function fetchOffers(): Promise<Offer[]> {
  const skus = Object.values(PRODUCT_IDS);
  const products = ((await fetchProducts({ skus, type: "subs" })) ?? []) as ProductSubscription[];
  const offers = await Promise.all(
    PLAN_IDS.map(async (id) => {
      const product = products.find((candidate) => candidate.id === PRODUCT_IDS[id]);
      if (!product) return undefined;
      return product.platform === "ios" ? appleOffer(id, product) : playOffer(id, product);
    }),
  );
  return offers.filter((offer) => offer !== undefined);
}
