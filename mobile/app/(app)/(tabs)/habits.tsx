export { Habits as default } from "@/features/shell/screens";
