/** Appends `path`, which is not encoded and has `/` separators, to a percent-encoded URI. */
export function joinUri(directoryUri: string, path: string): string {
  return `${directoryUri}/${path.split("/").map(encodeURIComponent).join("/")}`;
}

export function getParentUri(uri: string): string {
  return uri.slice(0, uri.lastIndexOf("/"));
}

/** Returns the decoded last segment of `uri`. */
export function getFileName(uri: string): string {
  return decodeURIComponent(uri.slice(uri.lastIndexOf("/") + 1));
}
