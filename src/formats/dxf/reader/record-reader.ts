import { END_OF_INPUT, type GroupReader } from "./group-reader";
import { NumericGroups } from "./numeric-groups";

/**
 * A cursor over the records of a file: entities and table entries (group 0), header variables
 * (group 9) and embedded objects (group 101). It holds the groups of one record.
 */
export class RecordReader extends NumericGroups {
  /** The type of the record that `readRecord` reads. Null at the end of the file. */
  nextType: string | null = null;
  /** Group 2. */
  name = "";
  /** Group 8. */
  layerName = "0";
  /** Group 1. */
  text = "";
  /** All groups 3, joined. */
  additionalText = "";
  private readonly groups: GroupReader;

  constructor(groups: GroupReader) {
    super();
    this.groups = groups;
    this.skipRecord();
  }

  readRecord(): void {
    const groups = this.groups;
    this.name = this.text = this.additionalText = "";
    this.layerName = "0";
    this.clearNumbers(this.nextType === "LWPOLYLINE" || this.nextType === "SPLINE");
    for (;;) {
      const code = groups.readToNextString(this);
      if (code === 8) this.layerName = groups.getName() || "0";
      else if (this.readBoundary(code)) return;
      else if (code === 2) this.name = groups.getName();
      else if (code === 1) this.text = groups.getString();
      else this.additionalText += groups.getString();
    }
  }

  /** Moves to the next record without decoding any value. */
  skipRecord(): void {
    while (!this.readBoundary(this.groups.readToNextString(null)));
  }

  /** Returns true, and sets `nextType`, when `code` ends the current record. */
  private readBoundary(code: number): boolean {
    if (code === 0 || code === 9 || code === 101) this.nextType = this.groups.getName();
    else if (code === END_OF_INPUT) this.nextType = null;
    else return false;
    return true;
  }
}
