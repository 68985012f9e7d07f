"""Writes `damage-detector.json`, which the server reads beside the model."""

import json
from pathlib import Path

from .annotations import CATEGORY_NAMES, MARKING_CLASS_NAMES

# A fresh export reports everything above this confidence, for `calibrate` to choose from.
UNCALIBRATED_THRESHOLD = 0.05


def write_settings(path: Path, thresholds: list[float], possible_class_names: list[str]) -> None:
    settings = {
        "formatVersion": 1,
        "categories": [
            {"name": name, "minConfidence": threshold}
            for name, threshold in zip(CATEGORY_NAMES, thresholds, strict=True)
        ],
        "markingClassNames": MARKING_CLASS_NAMES,
        "possibleClassNames": possible_class_names,
    }
    path.write_text(json.dumps(settings, indent=2) + "\n")
