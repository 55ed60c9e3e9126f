export { Brief as default } from "@/features/shell/screens";
