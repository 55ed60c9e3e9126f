import { type Day, localTimeOf } from "@habit-coach/core/day";
import type { Profile } from "@habit-coach/core/schemas/records";

import { longDate } from "@/lib/text/dates";
import { t } from "@/locales";

/** One line on where a subscriber's plan stands. */
export function subscriptionStatus(
  { trialEndsAt, paidThrough, autoRenews }: Profile,
  today: Day,
): string {
  const dateOf = (instant: string): string => localTimeOf(new Date(instant)).slice(0, 10);
  const on = (instant: string): { date: string } => ({ date: longDate(dateOf(instant), today) });
  if (paidThrough && autoRenews === false) return t("paywall.status.ends", on(paidThrough));
  if (trialEndsAt && dateOf(trialEndsAt) >= today) {
    return t("paywall.status.trial", on(trialEndsAt));
  }
  if (paidThrough && dateOf(paidThrough) >= today) {
    return t("paywall.status.renews", on(paidThrough));
  }
  return t("paywall.status.active");
}
