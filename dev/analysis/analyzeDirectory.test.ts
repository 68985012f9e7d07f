import { mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { analyzeDirectory } from './analyzeDirectory';

const fakePipeline = {
  async analyzeImage(file) {
    if (file.toString() === 'corrupt') {
      throw new Error('premature end of JPEG');
    }
    const box = { x: 0.5, y: 0.5, width: 0.25, height: 0.25 };
    return {
      preview: Buffer.from('preview'),
      size: { width: 400, height: 200 },
      masks: [{ x: 1, y: 2, width: 3, height: 4 }],
      findings: {
        quality: 'usable',
        detections: [{ className: 'pothole', confidence: 0.5, box }],
      },
    };
  },
};

let directory;

beforeEach(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'kerbline-images-'));
});
afterEach(() => rm(directory, { recursive: true }));

async function analyzeFiles(contentByName) {
  for (const [fileName, content] of Object.entries(contentByName)) {
    await writeFile(path.join(directory, fileName), content);
  }
  return analyzeDirectory(fakePipeline, directory, directory);
}

async function readRecords(fileName) {
  return JSON.parse(await readFile(path.join(directory, fileName), 'utf8'));
}

test('writes masks in source pixels', async () => {
  await analyzeFiles({ 'a.jpg': 'image' });
  expect(await readRecords('masks.json')).toEqual([
    { fileName: 'a.jpg', bbox: [1, 2, 3, 4] },
  ]);
});

test('writes detections in source pixels', async () => {
  await analyzeFiles({ 'a.jpg': 'image' });
  expect(await readRecords('detections.json')).toEqual([
    {
      fileName: 'a.jpg',
      className: 'pothole',
      confidence: 0.5,
      bbox: [200, 100, 100, 50],
    },
  ]);
});

test('names a corrupt file and finishes the others', async () => {
  const { failures } = await analyzeFiles({
    'a.jpg': 'corrupt',
    'b.JPG': 'image',
    'b.png': 'image',
  });
  expect(failures).toEqual([
    { fileName: 'a.jpg', message: 'premature end of JPEG' },
  ]);
  expect(await readdir(path.join(directory, 'previews'))).toEqual([
    'b.JPG',
    'b.png.jpg',
  ]);
});

test('refuses a directory that holds only system files', async () => {
  await expect(
    analyzeFiles({ '._a.jpg': '', 'Thumbs.db': '' }),
  ).rejects.toThrow('contains no image files');
});
