export { RouteErrorScreen as ErrorBoundary } from "@/features/app-shell/components/route-error-screen";
export { GuideScreen as default } from "@/features/guide/components/guide-screen";
