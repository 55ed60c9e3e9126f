export { Subscription as default } from "@/features/shell/screens";
