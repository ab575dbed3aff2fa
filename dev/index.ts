import "@expo/metro-runtime";
import "@/polyfills";

import { registerRootComponent } from "expo";
import { createElement } from "react";

import { AppRoot } from "@/app-root";

import { suppressCanvasClicks } from "./phone-emulation/canvas-clicks";
import { addDeviceFaults } from "./phone-emulation/device-faults";
import { installGlLimits } from "./phone-emulation/gl-limits";
import { installIncomingFiles } from "./phone-emulation/incoming-files";
import { installMouseGestures } from "./phone-emulation/mouse-gestures";
import { installSafeAreaInsets } from "./phone-emulation/safe-area-insets";
import { installSliderThumbs } from "./phone-emulation/slider-thumbs";
import { installSystemFonts } from "./phone-emulation/system-fonts";
import { installTextInputState } from "./phone-emulation/text-input-state";
import { createBrowserServices } from "./services/browser/browser-services";

installGlLimits();
installMouseGestures();
installSafeAreaInsets();
installSliderThumbs();
installSystemFonts();
installTextInputState();
suppressCanvasClicks();

void createBrowserServices()
  .then(addDeviceFaults)
  .then((services) => {
    installIncomingFiles(services.fileSystem);
    registerRootComponent(() => createElement(AppRoot, { services }));
  });
