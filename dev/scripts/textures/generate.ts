/** Writes the material library's seamless textures to assets/textures/. */
import { mkdir, writeFile } from "node:fs/promises";

import { chromium, type Page } from "@playwright/test";

import type { LibraryTextureName } from "@/model/material-library";

import type { Rgb } from "./color";
import { sampleBrick, sampleConcrete, sampleMarble, sampleTerrazzo, sampleTile } from "./masonry";
import { sampleFabric, sampleLeather } from "./upholstery";
import { sampleHerringbone, samplePlanks, sampleVeneer } from "./wood";
import playwrightConfig from "../../../playwright.config";

interface TextureDefinition {
  /** In pixels. */
  readonly size: number;
  /** `u` runs to the right and `v` down, both from 0 to 1. */
  readonly sampleColor: (u: number, v: number) => Rgb;
}

const OUTPUT_DIRECTORY = "assets/textures";
const JPEG_QUALITY = 0.86;

/** A rotated grid of positions within a pixel, which smooths joints at any angle. */
const SAMPLE_OFFSETS = [
  [0.375, 0.125],
  [0.875, 0.375],
  [0.625, 0.875],
  [0.125, 0.625],
];

const TEXTURES: Record<LibraryTextureName, TextureDefinition> = {
  veneer: { size: 512, sampleColor: sampleVeneer },
  planks: { size: 1024, sampleColor: samplePlanks },
  herringbone: { size: 1024, sampleColor: sampleHerringbone },
  brick: { size: 512, sampleColor: sampleBrick },
  concrete: { size: 512, sampleColor: sampleConcrete },
  marble: { size: 512, sampleColor: sampleMarble },
  terrazzo: { size: 512, sampleColor: sampleTerrazzo },
  tile: { size: 512, sampleColor: sampleTile },
  fabric: { size: 512, sampleColor: sampleFabric },
  leather: { size: 512, sampleColor: sampleLeather },
};

function renderPixels({ size, sampleColor }: TextureDefinition): Uint8ClampedArray {
  const pixels = new Uint8ClampedArray(size * size * 4).fill(255);
  for (let y = 0; y < size; y++) {
    for (let x = 0; x < size; x++) {
      const colors = SAMPLE_OFFSETS.map(([offsetX, offsetY]) =>
        sampleColor((x + offsetX) / size, (y + offsetY) / size),
      );
      for (let channel = 0; channel < 3; channel++) {
        const sum = colors.reduce((total, color) => total + color[channel], 0);
        pixels[(y * size + x) * 4 + channel] = (255 * sum) / colors.length;
      }
    }
  }
  return pixels;
}

async function encodeJpeg(page: Page, pixels: Uint8ClampedArray, size: number): Promise<Buffer> {
  const dataUrl = await page.evaluate(
    (image) => {
      const canvas = document.createElement("canvas");
      canvas.width = canvas.height = image.size;
      const imageData = new ImageData(new Uint8ClampedArray(image.pixels), image.size);
      canvas.getContext("2d")?.putImageData(imageData, 0, 0);
      return canvas.toDataURL("image/jpeg", image.quality);
    },
    { pixels, size, quality: JPEG_QUALITY },
  );
  return Buffer.from(dataUrl.split(",")[1], "base64");
}

async function generateTextures(): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  const browser = await chromium.launch(playwrightConfig.use?.launchOptions);
  try {
    const page = await browser.newPage();
    for (const [name, texture] of Object.entries(TEXTURES)) {
      const jpeg = await encodeJpeg(page, renderPixels(texture), texture.size);
      await writeFile(`${OUTPUT_DIRECTORY}/${name}.jpg`, jpeg);
      console.log(`${name}.jpg: ${jpeg.length} bytes`);
    }
  } finally {
    await browser.close();
  }
}

void generateTextures();
