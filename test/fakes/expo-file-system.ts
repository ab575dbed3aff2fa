/** A stand-in for the part of expo-file-system that the app calls, with the same refusals. */

/** By URI. Null is a directory. */
export const mockEntries = new Map<string, Uint8Array | null>();

class Entry {
  constructor(public uri: string) {}

  get name() {
    return decodeURIComponent(this.uri.replace(/.*\//, ""));
  }

  delete() {
    if (!mockEntries.delete(this.uri)) throw new Error(`${this.uri} does not exist`);
  }

  /** An existing destination directory receives the entry as a child. */
  async move(destination: File | Directory) {
    const isNested = destination instanceof Directory && destination.exists;
    if (this instanceof Directory && destination instanceof File) {
      throw new Error("Cannot move a directory to a file");
    }
    const uri = isNested ? `${destination.uri}/${this.name}` : destination.uri;
    mockEntries.set(uri, mockEntries.get(this.uri) ?? null);
    this.delete();
    this.uri = uri;
  }
}

export class File extends Entry {
  readonly lastModified = 1000;

  get exists() {
    return Boolean(mockEntries.get(this.uri));
  }

  get size() {
    return mockEntries.get(this.uri)?.length ?? null;
  }

  async bytes() {
    const bytes = mockEntries.get(this.uri);
    if (!bytes) throw new Error(`${this.uri} does not exist`);
    return bytes;
  }

  write(bytes: Uint8Array) {
    mockEntries.set(this.uri, bytes);
  }

  /** Treats every content URI as a pipe, whose copy is empty. */
  async copy(destination: File) {
    destination.write(this.uri.startsWith("content:") ? new Uint8Array() : await this.bytes());
  }
}

export class Directory extends Entry {
  get exists() {
    return mockEntries.get(this.uri) === null;
  }
}

export const Paths = {
  document: new Directory("file:///documents/"),
  cache: new Directory("file:///cache/"),
};
