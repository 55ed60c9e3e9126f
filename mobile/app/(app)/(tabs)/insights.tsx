export { Insights as default } from "@/features/shell/screens";
