import { deferred } from "@/components/states/deferred";

/** In its own chunk, since subscribers never need it. */
export const Paywall = deferred(async () => (await import("./components/Offer")).Offer);
