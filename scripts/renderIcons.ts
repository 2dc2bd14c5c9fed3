import { Resvg } from '@resvg/resvg-js';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const ASSET_DIRECTORY = path.join(__dirname, '../assets');
const IMAGE_SIZE_PX = 1024;
/** Fits the mark in the circle that every Android launcher mask leaves: 66 dp of 108. */
const ADAPTIVE_MARK_SCALE = 0.64;
/** Android crops the splash image to a circle. */
const SPLASH_MARK_SCALE = 0.9;

function createLayer(sourceName: string, scale = 1): string {
  const base64 = readFileSync(path.join(ASSET_DIRECTORY, 'source', sourceName), 'base64');
  const size = IMAGE_SIZE_PX * scale;
  const margin = (IMAGE_SIZE_PX - size) / 2;
  return `<image x="${margin}" y="${margin}" width="${size}" height="${size}" href="data:image/svg+xml;base64,${base64}"/>`;
}

function fillWhite(layer: string): string {
  return `<filter id="white"><feFlood flood-color="white"/><feComposite in2="SourceAlpha" operator="in"/></filter><g filter="url(#white)">${layer}</g>`;
}

function writeImage(fileName: string, ...layers: string[]): void {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${IMAGE_SIZE_PX}" height="${IMAGE_SIZE_PX}">${layers.join('')}</svg>`;
  writeFileSync(path.join(ASSET_DIRECTORY, fileName), new Resvg(svg).render().asPng());
}

writeImage('icon.png', createLayer('sky.svg'), createLayer('mark.svg'));
writeImage('adaptive-background.png', createLayer('sky.svg'));
writeImage('adaptive-foreground.png', createLayer('mark.svg', ADAPTIVE_MARK_SCALE));
writeImage('adaptive-monochrome.png', fillWhite(createLayer('mark.svg', ADAPTIVE_MARK_SCALE)));
writeImage('splash.png', createLayer('mark.svg', SPLASH_MARK_SCALE));
