export { RouteErrorScreen as ErrorBoundary } from "@/features/app-shell/components/route-error-screen";
export { LicensesScreen as default } from "@/features/settings/components/licenses-screen";
