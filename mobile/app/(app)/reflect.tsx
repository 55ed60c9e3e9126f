export { Reflect as default } from "@/features/shell/screens";
