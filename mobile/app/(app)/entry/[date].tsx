export { Entry as default } from "@/features/shell/screens";
