export { Recovery as ErrorBoundary } from "@/components/states/Recovery";
export { RootLayout as default } from "@/features/shell/RootLayout";
