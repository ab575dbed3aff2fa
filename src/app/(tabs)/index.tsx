export { RouteErrorScreen as ErrorBoundary } from "@/features/app-shell/components/route-error-screen";
export { ProjectsScreen as default } from "@/features/projects/components/projects-screen";
