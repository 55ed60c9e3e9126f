export { Coach as default } from "@/features/shell/screens";
