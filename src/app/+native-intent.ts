export { redirectSystemPath } from "@/features/import/import-queue";
