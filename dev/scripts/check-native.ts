import { checkBundles } from "./native-checks/check-bundles";
import { checkConfiguration } from "./native-checks/check-configuration";

checkConfiguration();
console.log("The native configuration passed.");
checkBundles();
console.log("The iOS and Android bundles passed.");
