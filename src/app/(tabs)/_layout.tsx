export { RouteErrorScreen as ErrorBoundary } from "@/features/app-shell/components/route-error-screen";
export { TabsLayout as default } from "@/features/app-shell/components/tabs-layout";
