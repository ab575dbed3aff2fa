export { NotFoundScreen as default } from "@/features/app-shell/components/not-found-screen";
