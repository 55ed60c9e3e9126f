export { SignIn as default } from "@/features/shell/screens";
