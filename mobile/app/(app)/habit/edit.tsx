export { HabitEditor as default } from "@/features/shell/screens";
