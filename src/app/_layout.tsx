export { RootLayout as default } from "@/features/app-shell/components/root-layout";

/** Keeps the tabs beneath a screen that a link opens, so that Back has a destination. */
export const unstable_settings = { anchor: "(tabs)" };
