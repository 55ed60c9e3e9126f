import { localValue } from "@/lib/store/local";

/** A choice for each device, like the lock that it makes an exception to. */
export const namesDespiteLock = localValue("widget-names", false);
