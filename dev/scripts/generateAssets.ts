// Rewrites the committed icons, launch logos and tones.
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { renderIcons } from '../assets/icons';
import { synthesizeTones } from '../assets/tones';

async function generateAssets(): Promise<void> {
  const files = [...(await renderIcons()), ...synthesizeTones()];
  for (const [filePath, bytes] of files) {
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, bytes);
  }
  console.log(`Wrote ${files.length} files.`);
}

void generateAssets();
