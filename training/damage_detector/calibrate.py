"""Chooses confidence thresholds from an uncalibrated model's detections, and reports accuracy."""

import argparse
from pathlib import Path

import numpy as np

from .annotations import CATEGORY_NAMES, add_model_labels, read_coco_images
from .scoring import CATEGORY_BY_CLASS, Matches, compute_score, match_detections, read_detections
from .settings import UNCALIBRATED_THRESHOLD, write_settings

THRESHOLD_GRID = np.arange(UNCALIBRATED_THRESHOLD, 0.6, 0.01)
SMOOTHING_WIDTH = 0.03
# A category with this many labels gets a threshold halfway between its own and the shared one.
SHRINKAGE_LABEL_COUNT = 150
MIN_RELIABLE_PRECISION = 0.25
FOLD_COUNT = 10
CATEGORIES_BY_MEASURE = {
    "coreF1": {"longitudinal_crack", "transverse_crack", "alligator_crack", "pothole"},
    "overallF1": set(CATEGORY_NAMES) - {"patch", "sealed_crack", "edge_break"},
}

# One image's matches, by category name.
ImageMatches = dict[str, Matches]


def find_best_threshold(matches: list[Matches]) -> float:
    """Maximizes F1 smoothed over neighbouring thresholds, so that a narrow peak does not win."""
    f1_scores = [compute_score((item, value) for item in matches).f1 for value in THRESHOLD_GRID]
    weights = np.exp(-0.5 * ((THRESHOLD_GRID[:, None] - THRESHOLD_GRID) / SMOOTHING_WIDTH) ** 2)
    return float(THRESHOLD_GRID[np.argmax(weights @ f1_scores / weights.sum(1))])


def fit_thresholds(rows: list[ImageMatches]) -> dict[str, float]:
    shared = find_best_threshold(
        [row[name] for row in rows for name in CATEGORIES_BY_MEASURE["overallF1"]]
    )
    thresholds = {}
    for name in CATEGORY_NAMES:
        matches = [row[name] for row in rows]
        label_count = sum(item.label_count for item in matches)
        weight = label_count / (label_count + SHRINKAGE_LABEL_COUNT)
        thresholds[name] = round(shared + weight * (find_best_threshold(matches) - shared), 2)
    return thresholds


def print_measures(
    title: str, rows: list[ImageMatches], fold_thresholds: list[dict[str, float]]
) -> None:
    """Scores row `index` with the thresholds of fold `index % len(fold_thresholds)`."""
    for measure, names in CATEGORIES_BY_MEASURE.items():
        score = compute_score(
            (row[name], fold_thresholds[index % len(fold_thresholds)][name])
            for index, row in enumerate(rows)
            for name in names
        )
        print(f"{title} {measure}: {score.f1:.3f}")


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--annotations", type=Path, required=True)
    parser.add_argument("--model-labels", type=Path, required=True)
    parser.add_argument("--detections", type=Path, required=True)
    parser.add_argument("--output", type=Path, required=True)
    arguments = parser.parse_args()

    images = read_coco_images(arguments.annotations)
    add_model_labels(images, arguments.model_labels)
    pairs = list(zip(images, read_detections(arguments.detections, images), strict=True))
    classes_by_category = {
        category: [name for name, parent in CATEGORY_BY_CLASS.items() if parent == category]
        for category in CATEGORY_NAMES
    }
    rows = [
        {name: match_detections(*pair, classes) for name, classes in classes_by_category.items()}
        for pair in pairs
    ]
    thresholds = fit_thresholds(rows)
    fold_thresholds = [
        fit_thresholds([row for index, row in enumerate(rows) if index % FOLD_COUNT != fold])
        for fold in range(FOLD_COUNT)
    ]
    print_measures("Fitted", rows, [thresholds])
    print_measures("Cross-validated", rows, fold_thresholds)

    print("Class | Threshold | Labels | Detections | Precision | Recall | F1")
    possible_class_names = []
    for name, category in CATEGORY_BY_CLASS.items():
        threshold = thresholds[category]
        score = compute_score((match_detections(*pair, [name]), threshold) for pair in pairs)
        print(name, threshold, *(round(value, 2) for value in score), sep=" | ")
        if score.precision < MIN_RELIABLE_PRECISION:
            possible_class_names.append(name)
    write_settings(arguments.output, list(thresholds.values()), possible_class_names)


if __name__ == "__main__":
    main()
