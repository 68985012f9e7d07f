import type { DamageClassName } from '@kerbline/contract';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { MAX_POTHOLE_FRAME_FRACTION } from '../../functions/src/analysis/damage/decodeDetections';
import { computeFootprint } from '../../functions/src/analysis/grading/footprint';
import { computeGrade } from '../../functions/src/analysis/grading/grade';
import { computeSeverity } from '../../functions/src/analysis/grading/severity';
import {
  computeArea,
  scaleBox,
  type ImageSize,
} from '../../functions/src/analysis/image/boxes';
import type {
  CocoBox,
  DetectionRecord,
  QualityRecord,
} from '../analysis/analyzeDirectory';
import { computeSpearman } from '../analysis/spearman';
import { reportScriptError, StartupError } from '../backend/startupError';

const CLASS_BY_MARKING_SUBTYPE = {
  line: 'faded_lane_line',
  stop_line: 'faded_stop_line',
  symbol: 'faded_symbol',
} as const;

interface CocoDataset {
  images: (ImageSize & { id: number; file_name: string })[];
  categories: { id: number; name: DamageClassName }[];
  annotations: {
    image_id: number;
    category_id: number;
    bbox: CocoBox;
    subtype?: keyof typeof CLASS_BY_MARKING_SUBTYPE;
  }[];
}

type Damage = Pick<DetectionRecord, 'className' | 'bbox' | 'isPossible'>;

async function readJson<Value>(...pathParts: string[]): Promise<Value> {
  return JSON.parse(await readFile(path.join(...pathParts), 'utf8'));
}

function listLabelledDamage(
  { annotations, categories }: CocoDataset,
  image: CocoDataset['images'][number],
): Damage[] {
  const nameById = Object.fromEntries(
    categories.map(({ id, name }) => [id, name]),
  );
  return annotations
    .filter(annotation => annotation.image_id === image.id)
    .map(({ category_id: categoryId, subtype, bbox }) => {
      const name = subtype
        ? CLASS_BY_MARKING_SUBTYPE[subtype]
        : nameById[categoryId];
      const isBreakup =
        name === 'pothole' &&
        bbox[2] * bbox[3] > MAX_POTHOLE_FRAME_FRACTION * computeArea(image);
      return {
        className: isBreakup ? 'surface_breakup' : name,
        bbox,
        isPossible: false,
      };
    });
}

/** The grade of a segment whose only defects are those of one image. */
function gradeImage(damages: readonly Damage[], size: ImageSize): number {
  return computeGrade(
    damages.map(({ className, isPossible, bbox: [x, y, width, height] }) => {
      const box = scaleBox(
        { x, y, width, height },
        1 / size.width,
        1 / size.height,
      );
      const footprint = computeFootprint(box, size.width / size.height);
      return {
        className,
        isPossible,
        severity: computeSeverity(className, footprint),
      };
    }),
  );
}

function computeShare<Item>(
  items: readonly Item[],
  predicate: (item: Item) => boolean,
): number {
  return items.filter(predicate).length / items.length;
}

/** Compares the grades from the output of `analyze-images` with the grades from COCO labels. */
async function evaluateGrades([
  annotationPath,
  outputDirectory,
]: string[]): Promise<void> {
  if (!outputDirectory) {
    throw new StartupError(
      'Usage: evaluate-grades ANNOTATIONS.json OUTPUT_DIRECTORY',
    );
  }
  const dataset = await readJson<CocoDataset>(annotationPath);
  const detections = await readJson<DetectionRecord[]>(
    outputDirectory,
    'detections.json',
  );
  const qualities = await readJson<QualityRecord[]>(
    outputDirectory,
    'quality.json',
  );
  const usableNames = new Set(
    qualities
      .filter(({ quality }) => quality === 'usable')
      .map(({ fileName }) => fileName),
  );
  const images = dataset.images
    .filter(image => usableNames.has(path.basename(image.file_name)))
    .map(image => {
      const labels = listLabelledDamage(dataset, image);
      const imageDetections = detections.filter(
        ({ fileName }) => fileName === path.basename(image.file_name),
      );
      return {
        labelCount: labels.length,
        expectedGrade: gradeImage(labels, image),
        grade: gradeImage(imageDetections, image),
      };
    });
  const undamagedImages = images.filter(({ labelCount }) => labelCount === 0);
  console.log(
    JSON.stringify({
      notRatedCount: dataset.images.length - images.length,
      spearman: computeSpearman(
        images.map(({ expectedGrade }) => expectedGrade),
        images.map(({ grade }) => grade),
      ),
      withinOneGradeShare: computeShare(
        images,
        ({ grade, expectedGrade }) => Math.abs(grade - expectedGrade) <= 1,
      ),
      undamagedCount: undamagedImages.length,
      falseAlarmRate: computeShare(undamagedImages, ({ grade }) => grade > 1),
      seriousFalseAlarmRate: computeShare(
        undamagedImages,
        ({ grade }) => grade >= 2.5,
      ),
    }),
  );
}

evaluateGrades(process.argv.slice(2)).catch(reportScriptError);
