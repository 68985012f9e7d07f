export interface ImageSize {
  width: number;
  height: number;
}

/** An axis-aligned box; `x` and `y` are its top left corner. */
export interface PixelBox extends ImageSize {
  x: number;
  y: number;
}

export interface ScoredBox {
  box: PixelBox;
  confidence: number;
}

export function computeArea({ width, height }: ImageSize): number {
  return width * height;
}

/** The result has area 0 when the boxes are disjoint. */
export function intersectBoxes(first: PixelBox, second: PixelBox): PixelBox {
  const x = Math.max(first.x, second.x);
  const y = Math.max(first.y, second.y);
  const right = Math.min(first.x + first.width, second.x + second.width);
  const bottom = Math.min(first.y + first.height, second.y + second.height);
  return {
    x,
    y,
    width: Math.max(0, right - x),
    height: Math.max(0, bottom - y),
  };
}

/** Intersection over union. */
export function computeIou(first: PixelBox, second: PixelBox): number {
  const intersectionArea = computeArea(intersectBoxes(first, second));
  const unionArea = computeArea(first) + computeArea(second) - intersectionArea;
  return unionArea === 0 ? 0 : intersectionArea / unionArea;
}

export function clipBox(box: PixelBox, { width, height }: ImageSize): PixelBox {
  return intersectBoxes(box, { x: 0, y: 0, width, height });
}

export function scaleBox(
  box: PixelBox,
  scaleX: number,
  scaleY: number,
): PixelBox {
  return {
    x: box.x * scaleX,
    y: box.y * scaleY,
    width: box.width * scaleX,
    height: box.height * scaleY,
  };
}

/** Adds `paddingX` to the left and right of `box`, and `paddingY` above and below it. */
export function padBox(
  box: PixelBox,
  paddingX: number,
  paddingY: number,
): PixelBox {
  return {
    x: box.x - paddingX,
    y: box.y - paddingY,
    width: box.width + 2 * paddingX,
    height: box.height + 2 * paddingY,
  };
}

/** The smallest box with integer coordinates that contains `box`. */
export function roundBoxOutward(box: PixelBox): PixelBox {
  const x = Math.floor(box.x);
  const y = Math.floor(box.y);
  return {
    x,
    y,
    width: Math.ceil(box.x + box.width) - x,
    height: Math.ceil(box.y + box.height) - y,
  };
}

/**
 * Greedy non-maximum suppression: drops each candidate whose IoU with a more confident
 * result exceeds `maxIou`. The result is in descending order of confidence.
 */
export function suppressNonMaxima<Candidate extends ScoredBox>(
  candidates: readonly Candidate[],
  maxIou: number,
): Candidate[] {
  const kept: Candidate[] = [];
  const sorted = [...candidates].sort(
    (first, second) => second.confidence - first.confidence,
  );
  for (const candidate of sorted) {
    if (kept.every(({ box }) => computeIou(box, candidate.box) <= maxIou)) {
      kept.push(candidate);
    }
  }
  return kept;
}
