export { RouteErrorScreen as ErrorBoundary } from "@/features/app-shell/components/route-error-screen";
export { SettingsScreen as default } from "@/features/settings/components/settings-screen";
