export { Summary as default } from "@/features/shell/screens";
