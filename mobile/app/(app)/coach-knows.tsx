export { CoachKnows as default } from "@/features/shell/screens";
