export { SignedInLayout as default } from "@/features/shell/SignedInLayout";

// A screen opened by a link gets the tabs behind it.
export const unstable_settings = { anchor: "(tabs)" };
