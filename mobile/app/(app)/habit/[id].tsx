export { HabitDetail as default } from "@/features/shell/screens";
