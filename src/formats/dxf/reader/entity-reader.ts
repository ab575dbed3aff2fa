import {
  addSkippedCount,
  type Block,
  type DimensionLabel,
  type DxfDocument,
  type TextEntity,
} from "./document";
import { readDimension, readInsert } from "./entities/block-references";
import { addLinearDimension, createDimensionTexts } from "./entities/linear-dimensions";
import {
  addLightweightPolyline,
  addPolylineVertex,
  finishPolyline,
  type PendingPolyline,
  readPolylineHeader,
} from "./entities/polylines";
import { addArc, addCircle, addEllipse, addLine, addSolidOutline } from "./entities/shapes";
import { addSpline } from "./entities/splines";
import { readAttribute, readMultilineText, readText } from "./entities/texts";
import type { LayerTable, Style } from "./layer-table";
import { PATH_TYPES, type PathBuffer } from "./path-buffer";
import { CONTINUED_RECORD, type RecordReader } from "./record-reader";

const EMBEDDED_OBJECT = "Embedded Object";
const ATTRIBUTE_IS_INVISIBLE = 1;
const ATTRIBUTE_IS_CONSTANT = 2;

interface PathParser {
  readonly addPath: (paths: PathBuffer, record: RecordReader) => void;
  readonly pathType: number;
}

/** The entities that are one record and at most one path. */
const PATH_PARSERS = new Map<string, PathParser>([
  ["LINE", { addPath: addLine, pathType: PATH_TYPES.LINE }],
  ["LWPOLYLINE", { addPath: addLightweightPolyline, pathType: PATH_TYPES.LWPOLYLINE }],
  ["ARC", { addPath: addArc, pathType: PATH_TYPES.ARC }],
  ["CIRCLE", { addPath: addCircle, pathType: PATH_TYPES.CIRCLE }],
  ["ELLIPSE", { addPath: addEllipse, pathType: PATH_TYPES.ELLIPSE }],
]);

/** Reads the entities of one block, a record at a time. */
export class EntityReader {
  private readonly record: RecordReader;
  private readonly layerTable: LayerTable;
  private readonly block: Block;
  private readonly isModelSpace: boolean;
  private readonly dimensionLabels: DimensionLabel[] = [];
  /** Of the entity that owns the VERTEX or ATTRIB records that follow. Null if it is not shown. */
  private ownerStyle: Style | null = null;
  private pendingPolyline: PendingPolyline | null = null;

  constructor(record: RecordReader, document: DxfDocument, block: Block) {
    this.record = record;
    this.layerTable = document.layerTable;
    this.block = block;
    this.isModelSpace = block === document.modelSpace;
  }

  /** Returns false, and reads nothing, unless `type` is in `PATH_PARSERS`, as most entities are. */
  readPathEntity(type: string): boolean {
    const parser = PATH_PARSERS.get(type);
    if (!parser) return false;
    this.record.readRecord();
    const style = this.readStyleIfShown();
    if (style) {
      parser.addPath(this.block.paths, this.record);
      this.endPath(style, parser.pathType);
    }
    return true;
  }

  readOtherEntity(type: string): void {
    const record = this.record;
    record.readRecord();
    if (type === "VERTEX") this.addVertex();
    else if (type === "ATTRIB") this.addInsertAttribute();
    else if (type !== "SEQEND" && type !== EMBEDDED_OBJECT && type !== CONTINUED_RECORD) {
      this.ownerStyle = this.readStyleIfShown();
      if (this.ownerStyle) this.addEntity(type, this.ownerStyle);
    }
  }

  /** Call it after the last entity. */
  finishBlock(): void {
    if (this.dimensionLabels.length === 0) return;
    for (const entity of createDimensionTexts(this.dimensionLabels)) this.addText(entity);
  }

  private readStyleIfShown(): Style | null {
    const values = this.record.valuesByCode;
    const isInPaperSpace = values[67] === 1 && this.isModelSpace;
    const isInvisible = values[60] === 1;
    return isInPaperSpace || isInvisible ? null : this.layerTable.readStyle(this.record);
  }

  private addEntity(type: string, style: Style): void {
    const { record, block } = this;
    switch (type) {
      case "TEXT":
        this.addText(readText(record, style));
        break;
      case "MTEXT":
        this.addText(readMultilineText(record, style));
        break;
      case "INSERT":
        block.references.push(readInsert(record, style));
        break;
      case "DIMENSION":
        if (record.name) block.references.push(readDimension(record, style));
        else this.addDimensionWithoutBlock(style);
        break;
      case "POLYLINE":
        this.pendingPolyline = readPolylineHeader(record);
        if (!this.pendingPolyline) addSkippedCount(block, type, 1);
        break;
      case "SPLINE":
        if (addSpline(block.paths, record)) this.endPath(style, PATH_TYPES.SPLINE);
        else addSkippedCount(block, type, 1);
        break;
      case "ATTDEF":
        // A definition that is not constant is shown through the ATTRIB of each INSERT.
        if (this.isModelSpace) addSkippedCount(block, type, 1);
        else if (record.getNumber(70, 0) & ATTRIBUTE_IS_CONSTANT) this.addAttribute(style);
        break;
      case "SOLID":
        addSkippedCount(block, type, 1);
        if (!this.isModelSpace) this.addArrowhead(style);
        break;
      default:
        addSkippedCount(block, type, 1);
    }
  }

  private addDimensionWithoutBlock(style: Style): void {
    const label = addLinearDimension(this.block.paths, this.record, style);
    if (label) this.dimensionLabels.push(label);
    else addSkippedCount(this.block, "DIMENSION", 1);
    this.endPath(style, PATH_TYPES.DIMENSION);
  }

  /** Block expansion keeps a path of type SOLID only where a dimension uses the block. */
  private addArrowhead(style: Style): void {
    addSolidOutline(this.block.paths, this.record);
    this.endPath(style, PATH_TYPES.SOLID);
  }

  private addVertex(): void {
    if (!this.pendingPolyline || !this.ownerStyle) return;
    addPolylineVertex(this.block.paths, this.pendingPolyline, this.record);
    if (this.record.nextType === "VERTEX") return;
    finishPolyline(this.block.paths, this.pendingPolyline);
    this.endPath(this.ownerStyle, PATH_TYPES.POLYLINE);
    this.pendingPolyline = null;
  }

  private addInsertAttribute(): void {
    if (!this.ownerStyle) return;
    const style = this.readStyleIfShown();
    if (style) this.addAttribute(this.layerTable.inheritStyle(style, this.ownerStyle));
  }

  private addAttribute(style: Style): void {
    const record = this.record;
    if (record.getNumber(70, 0) & ATTRIBUTE_IS_INVISIBLE) return;
    if (record.nextType === EMBEDDED_OBJECT) {
      record.readRecord();
      this.addText(readMultilineText(record, style));
    } else {
      this.addText(readAttribute(record, style));
    }
  }

  private addText(entity: TextEntity): void {
    if (entity.text.trim() !== "") this.block.texts.push(entity);
  }

  private endPath(style: Style, pathType: number): void {
    const block = this.block;
    block.paths.endPath(style, pathType);
    block.endPathIndex = block.paths.pathCount;
  }
}
