export { Journal as default } from "@/features/shell/screens";
