import { decodeCharacterEscapes } from "./code-pages";
import type { StringDecoder } from "./string-decoder";

const BYTE_VALUE_COUNT = 256;
const INITIAL_NODE_CAPACITY = 64;

/** Enough for several hundred layers. A full trie is replaced by an empty one. */
const MAX_NODE_COUNT = 8192;

/**
 * Reads the names that a file repeats, such as entity types and layers. A trie of their bytes
 * finds both the end of a known name and its string in one pass, with no allocation.
 */
export class NameReader {
  /** The offset of the last name's terminator. */
  nameEnd = 0;
  /**
   * Indexed by node and byte. A positive entry is the offset of the next node, a negative entry is
   * `~index` in `names`, and 0 is a byte that has not occurred there.
   */
  private trie = new Int32Array(INITIAL_NODE_CAPACITY * BYTE_VALUE_COUNT);
  private nodeCount = 1;
  private names: string[] = [];

  /** `terminator` is the byte that follows each name. */
  constructor(
    private readonly bytes: Uint8Array,
    private readonly terminator: number,
    private readonly decoder: StringDecoder,
  ) {}

  /** Returns the trimmed and unescaped name that starts at the offset `start`. */
  readName(start: number): string {
    const { bytes, trie } = this;
    let position = start - 1;
    let entry = 0;
    do {
      entry = trie[entry + bytes[++position]];
    } while (entry > 0);
    this.nameEnd = position;
    return entry < 0 ? this.names[~entry] : this.readNewName(start);
  }

  private readNewName(start: number): string {
    const end = this.decoder.findTerminator(this.terminator, start);
    const name = decodeCharacterEscapes(this.decoder.decodeString(start, end)).trim();
    if (end - start < MAX_NODE_COUNT) this.addName(start, end, name);
    this.nameEnd = end;
    return name;
  }

  private addName(start: number, end: number, name: string): void {
    this.reserveNodes(end - start);
    const { bytes, trie } = this;
    let nodeOffset = 0;
    for (let position = start; position < end; position++) {
      const entryIndex = nodeOffset + bytes[position];
      if (trie[entryIndex] === 0) trie[entryIndex] = this.nodeCount++ * BYTE_VALUE_COUNT;
      nodeOffset = trie[entryIndex];
    }
    trie[nodeOffset + this.terminator] = ~this.names.length;
    this.names.push(name);
  }

  private reserveNodes(additionalCount: number): void {
    if (this.nodeCount + additionalCount > MAX_NODE_COUNT) {
      this.trie.fill(0);
      this.nodeCount = 1;
      this.names = [];
    }
    const requiredLength = (this.nodeCount + additionalCount) * BYTE_VALUE_COUNT;
    if (requiredLength <= this.trie.length) return;
    const grownTrie = new Int32Array(2 * requiredLength);
    grownTrie.set(this.trie);
    this.trie = grownTrie;
  }
}
