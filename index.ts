import "@/polyfills";

import { registerRootComponent } from "expo";
import { createElement } from "react";

import { AppRoot } from "@/app-root";
import { createNativeServices } from "@/services/native/native-services";

const services = createNativeServices();

registerRootComponent(() => createElement(AppRoot, { services }));
