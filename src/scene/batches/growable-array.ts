interface TypedArrayConstructor<Values> {
  new (length: number): Values;
  new (buffer: ArrayBufferLike, byteOffset: number, length: number): Values;
}

/** A typed array that is appended to. Its first `length` values are in use. */
export class GrowableArray<Values extends Float32Array | Uint32Array> {
  values: Values;
  length = 0;

  constructor(private readonly ArrayType: TypedArrayConstructor<Values>) {
    this.values = new ArrayType(0);
  }

  /** Shares the memory of `values`. On Hermes, `subarray` would allocate as much again. */
  getUsedValues(): Values {
    return new this.ArrayType(this.values.buffer, 0, this.length);
  }

  /** Reserves capacity for `count` more values, which can replace `values`. */
  reserveCapacity(count: number): void {
    const { values, length } = this;
    if (length + count <= values.length) return;
    this.values = new this.ArrayType(Math.max(length + count, values.length * 2));
    this.values.set(values);
  }

  clearValues(): void {
    this.values = new this.ArrayType(0);
    this.length = 0;
  }

  appendValues(values: Values): void {
    this.reserveCapacity(values.length);
    this.values.set(values, this.length);
    this.length += values.length;
  }

  /** Appends `count` values for the caller to write, and returns the index of the first. */
  appendRange(count: number): number {
    this.reserveCapacity(count);
    this.length += count;
    return this.length - count;
  }

  /**
   * The array holds one range for each of `previousParts`. This removes ranges until it holds the
   * start of `nextParts`, and returns the rest of `nextParts` for the caller to append.
   */
  retainParts<Part>(
    previousParts: readonly Part[],
    nextParts: readonly Part[],
    getLength: (part: Part) => number,
  ): Part[] {
    let retainedCount = 0;
    let readOffset = 0;
    let writeOffset = 0;
    for (const part of previousParts) {
      const length = getLength(part);
      if (part === nextParts[retainedCount]) {
        if (writeOffset < readOffset) {
          this.values.copyWithin(writeOffset, readOffset, readOffset + length);
        }
        retainedCount++;
        writeOffset += length;
      }
      readOffset += length;
    }
    this.length = writeOffset;
    if (retainedCount === 0) this.clearValues();
    return nextParts.slice(retainedCount);
  }
}
