export { Passage as default } from "@/features/shell/screens";
