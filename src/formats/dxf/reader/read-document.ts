import type { PausableTask } from "@/formats/time-slices";
import { WORLD_ORIGIN } from "@/geometry/vector3";

import { DxfError } from "../dxf-error";
import { MAX_VERTEX_COUNT } from "../limits";
import { METERS_PER_UNIT_BY_CODE } from "../unit-codes";
import { createBlock, type DxfDocument } from "./document";
import { EntityReader } from "./entity-reader";
import type { GroupReader } from "./group-reader";
import { LayerTable } from "./layer-table";
import { PathBuffer } from "./path-buffer";
import { RecordReader } from "./record-reader";

// A step ends at either limit.
const RECORDS_PER_STEP = 32;
const BYTES_PER_STEP = 8192;

const MODEL_SPACE_BLOCK_NAME = /^[*$]MODEL_SPACE$/i;
const PAPER_SPACE_BLOCK_NAME = /^[*$]PAPER_SPACE/i;
const BLOCK_IS_EXTERNAL = 4;

/** Low enough that the vertex buffer of a large file does not grow: copying it cannot pause. */
const EXPECTED_BYTES_PER_VERTEX = 12;

class DocumentReader {
  readonly document: DxfDocument = {
    layerTable: new LayerTable(),
    blocks: new Map(),
    modelSpace: createBlock("*Model_Space", WORLD_ORIGIN, new PathBuffer({ storesZ: false })),
    headerMetersPerUnit: null,
  };
  isFinished = false;
  private readonly groups: GroupReader;
  private readonly record: RecordReader;
  private readonly blockPaths = new PathBuffer({ storesZ: true });
  private readonly finishedSectionNames = new Set<string>();
  private sectionName = "";
  /** Null where records are not entities to import. */
  private entityReader: EntityReader | null = null;

  constructor(groups: GroupReader) {
    this.groups = groups;
    this.record = new RecordReader(groups);
    const expectedVertexCount = Math.ceil(groups.byteLength / EXPECTED_BYTES_PER_VERTEX);
    this.document.modelSpace.paths.reserveVertices(Math.min(expectedVertexCount, MAX_VERTEX_COUNT));
  }

  readStep(): void {
    const endOffset = this.groups.getByteOffset() + BYTES_PER_STEP;
    for (let count = 0; count < RECORDS_PER_STEP && !this.isFinished; count++) {
      if (this.groups.getByteOffset() > endOffset) return;
      const type = this.record.nextType;
      if (type === null) this.endInput();
      else if (this.entityReader?.readPathEntity(type)) continue;
      else if (type === "EOF") this.endFile();
      else if (type === "SECTION") this.startSection();
      else if (type === "ENDSEC") this.endSection();
      else if (type === "BLOCK") this.startBlock();
      else if (type === "ENDBLK") this.endBlock();
      else if (this.entityReader) this.entityReader.readOtherEntity(type);
      else this.readDefinition(type);
    }
  }

  private readDefinition(type: string): void {
    const { record, document } = this;
    switch (type) {
      case "$ACADVER":
        record.readRecord();
        this.groups.decoder.setVersion(record.text.trim());
        break;
      case "$DWGCODEPAGE":
        record.readRecord();
        this.groups.decoder.setCodePage(record.additionalText.trim());
        break;
      case "$INSUNITS":
        record.readRecord();
        document.headerMetersPerUnit = METERS_PER_UNIT_BY_CODE.get(record.getNumber(70, 0)) ?? null;
        break;
      case "LAYER":
        record.readRecord();
        document.layerTable.defineLayer(record);
        break;
      default:
        record.skipRecord();
    }
  }

  private startSection(): void {
    this.record.readRecord();
    this.sectionName = this.record.name;
    this.entityReader = this.sectionName === "ENTITIES" ? this.createModelSpaceReader() : null;
  }

  /** The sections that follow the entities and their blocks hold no geometry, and are not read. */
  private endSection(): void {
    this.entityReader?.finishBlock();
    const finishedNames = this.finishedSectionNames.add(this.sectionName);
    const needsBlocks = this.document.modelSpace.references.length > 0;
    this.isFinished =
      finishedNames.has("ENTITIES") && (finishedNames.has("BLOCKS") || !needsBlocks);
    this.sectionName = "";
    this.entityReader = null;
    if (!this.isFinished) this.record.skipRecord();
  }

  private startBlock(): void {
    const { record, document } = this;
    record.readRecord();
    const isExternal = (record.getNumber(70, 0) & BLOCK_IS_EXTERNAL) !== 0;
    if (MODEL_SPACE_BLOCK_NAME.test(record.name)) {
      this.entityReader = this.createModelSpaceReader();
    } else if (
      PAPER_SPACE_BLOCK_NAME.test(record.name) ||
      (isExternal && record.nextType === "ENDBLK")
    ) {
      this.entityReader = null;
    } else {
      const block = createBlock(record.name, record.getPoint(10), this.blockPaths);
      document.blocks.set(block.name.toUpperCase(), block);
      this.entityReader = new EntityReader(record, document, block);
    }
  }

  private endBlock(): void {
    this.entityReader?.finishBlock();
    this.record.readRecord();
    this.entityReader = this.sectionName === "ENTITIES" ? this.createModelSpaceReader() : null;
  }

  private endFile(): void {
    this.entityReader?.finishBlock();
    this.isFinished = true;
  }

  /** A file that lacks only its EOF marker has lost no geometry. */
  private endInput(): void {
    if (!this.finishedSectionNames.has("ENTITIES") || this.sectionName === "BLOCKS") {
      throw new DxfError("dxf-incomplete", { sectionName: this.sectionName });
    }
    this.isFinished = true;
  }

  private createModelSpaceReader(): EntityReader {
    return new EntityReader(this.record, this.document, this.document.modelSpace);
  }
}

/** Reads the header, the layers, the block definitions and model space. Expands no block. */
export function* readDocument(groups: GroupReader): PausableTask<DxfDocument> {
  const reader = new DocumentReader(groups);
  while (!reader.isFinished) {
    reader.readStep();
    yield Math.min(groups.getByteOffset() / groups.byteLength, 1);
  }
  return reader.document;
}
