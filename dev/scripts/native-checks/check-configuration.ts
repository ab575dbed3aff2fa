import assert from "node:assert/strict";

import type { AndroidConfig } from "expo/config-plugins";

import { PACKAGE_EXTENSION, PACKAGE_MIME_TYPE } from "@/persistence/project-packages";

import { runExpo } from "./run-expo";

type AndroidManifest = AndroidConfig.Manifest.AndroidManifest["manifest"];

interface TypeDeclaration {
  readonly UTTypeIdentifier: string;
  readonly UTTypeTagSpecification: { readonly "public.filename-extension": readonly string[] };
}

interface InfoPlist {
  readonly CFBundleDocumentTypes: readonly { readonly LSItemContentTypes: readonly string[] }[];
  readonly UTExportedTypeDeclarations: readonly TypeDeclaration[];
  readonly UTImportedTypeDeclarations: readonly TypeDeclaration[];
  readonly LSSupportsOpeningDocumentsInPlace?: boolean;
}

const OPENED_EXTENSIONS = [PACKAGE_EXTENSION, "dxf", "obj", "usdz"];
const OPENED_MIME_TYPES = [
  PACKAGE_MIME_TYPE,
  "application/octet-stream",
  "application/zip",
  "image/vnd.dxf",
  "model/obj",
  "model/vnd.usdz+zip",
];

/** The development client adds this to find Metro, and removes it from release builds. */
const DEVELOPMENT_USAGE_KEY = "NSLocalNetworkUsageDescription";

/** Android grants these at installation, without a prompt. */
const INSTALL_TIME_PERMISSIONS = ["INTERNET", "VIBRATE"];

/** Libraries declare these in their own manifests, so the app's manifest has to remove them. */
const LIBRARY_READ_PERMISSIONS = ["READ_EXTERNAL_STORAGE", "READ_MEDIA_VISUAL_USER_SELECTED"];

function checkDocumentTypes(infoPlist: InfoPlist) {
  const identifiers = infoPlist.CFBundleDocumentTypes.flatMap((type) => type.LSItemContentTypes);
  const extensions = [
    ...infoPlist.UTExportedTypeDeclarations,
    ...infoPlist.UTImportedTypeDeclarations,
  ]
    .filter((declaration) => identifiers.includes(declaration.UTTypeIdentifier))
    .flatMap((declaration) => declaration.UTTypeTagSpecification["public.filename-extension"]);
  for (const extension of OPENED_EXTENSIONS) {
    assert(extensions.includes(extension), `Info.plist has no document type for .${extension}`);
  }
  assert(
    infoPlist.LSSupportsOpeningDocumentsInPlace === false,
    "LSSupportsOpeningDocumentsInPlace must be false, or an opened file can be unreadable",
  );
}

function checkIosPermissions(infoPlist: InfoPlist) {
  const usageKeys = Object.keys(infoPlist).filter(
    (key) => key.endsWith("UsageDescription") && key !== DEVELOPMENT_USAGE_KEY,
  );
  assert.deepEqual(usageKeys, ["NSPhotoLibraryAddUsageDescription"]);
}

function checkIntentFilters(manifest: AndroidManifest) {
  const mimeTypes = (manifest.application?.[0].activity ?? [])
    .flatMap((activity) => activity["intent-filter"] ?? [])
    .filter(({ action }) =>
      action?.some(({ $ }) => $["android:name"] === "android.intent.action.VIEW"),
    )
    .filter(({ data }) => data?.some(({ $ }) => $["android:scheme"] === "content"))
    .flatMap(({ data = [] }) => data.map(({ $ }) => $["android:mimeType"]));
  for (const mimeType of OPENED_MIME_TYPES) {
    assert(mimeTypes.includes(mimeType), `The manifest has no VIEW filter for ${mimeType}`);
  }
}

function checkAndroidPermissions(manifest: AndroidManifest) {
  const removedNames: string[] = [];
  const promptedNames: string[] = [];
  for (const { $: attributes } of manifest["uses-permission"] ?? []) {
    const name = attributes["android:name"].replace("android.permission.", "");
    if (attributes["tools:node"] === "remove") removedNames.push(name);
    else if (!INSTALL_TIME_PERMISSIONS.includes(name)) promptedNames.push(name);
  }
  // Up to Android 12, this is the permission to add a photo.
  assert.deepEqual(promptedNames, ["WRITE_EXTERNAL_STORAGE"]);
  for (const name of LIBRARY_READ_PERMISSIONS) {
    assert(removedNames.includes(name), `android.blockedPermissions lacks ${name}`);
  }
}

/** Checks the Info.plist and the Android manifest that app.json and its plugins produce. */
export function checkConfiguration(): void {
  const { ios, android } = JSON.parse(runExpo("config", "--type", "introspect", "--json"))._internal
    .modResults;
  checkDocumentTypes(ios.infoPlist);
  checkIosPermissions(ios.infoPlist);
  checkIntentFilters(android.manifest.manifest);
  checkAndroidPermissions(android.manifest.manifest);
}
