export { FocusSchedule as default } from "@/features/shell/screens";
