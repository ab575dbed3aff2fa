export { RouteErrorScreen as ErrorBoundary } from "@/features/app-shell/components/route-error-screen";
export { AboutScreen as default } from "@/features/settings/components/about-screen";
