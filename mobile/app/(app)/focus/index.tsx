export { Focus as default } from "@/features/shell/screens";
