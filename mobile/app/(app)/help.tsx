export { Help as default } from "@/features/shell/screens";
