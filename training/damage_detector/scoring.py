"""Matches the server's detections to labels at IoU 0.5, as the road damage challenges do."""

import json
from collections import defaultdict
from collections.abc import Iterable
from pathlib import Path
from typing import NamedTuple

import torch
from PIL import Image
from torchvision.ops import box_iou

from .annotations import CATEGORY_NAMES, MARKING_CLASS_NAMES, AnnotatedImage, Label

MIN_MATCH_IOU = 0.5
MAX_POTHOLE_FRAME_FRACTION = 0.04
CATEGORY_BY_CLASS = (
    {name: name for name in CATEGORY_NAMES if name != "faded_marking"}
    | {"surface_breakup": "pothole"}
    | dict.fromkeys(MARKING_CLASS_NAMES, "faded_marking")
)


class Detection(NamedTuple):
    confidence: float
    class_name: str
    edges: tuple[float, float, float, float]  # as in `Label`


class Matches(NamedTuple):
    """The outcome for one image and one class or category."""

    label_count: int
    matched_confidences: list[float]
    unmatched_confidences: list[float]


class Score(NamedTuple):
    label_count: int
    detection_count: int
    precision: float
    recall: float
    f1: float


def read_detections(path: Path, images: list[AnnotatedImage]) -> list[list[Detection]]:
    """Returns the detections of each of `images`, from the output of `npm run analyze-images`."""
    entries_by_name = defaultdict(list)
    for entry in json.loads(path.read_text()):
        entries_by_name[Path(entry["fileName"]).name].append(entry)
    detections: list[list[Detection]] = [[] for _ in images]
    for image, image_detections in zip(images, detections, strict=True):
        with Image.open(image.path) as file:
            width, height = file.size
        for entry in entries_by_name[image.path.name]:
            x, y, box_width, box_height = entry["bbox"]
            edges = (x / width, y / height, (x + box_width) / width, (y + box_height) / height)
            image_detections.append(Detection(entry["confidence"], entry["className"], edges))
    return detections


def get_class_name(label: Label) -> str:
    name = CATEGORY_NAMES[label.category_index]
    if name == "faded_marking":
        return MARKING_CLASS_NAMES[label.subtype_index]
    area = (label.right - label.left) * (label.bottom - label.top)
    return "surface_breakup" if name == "pothole" and area > MAX_POTHOLE_FRAME_FRACTION else name


def match_detections(
    image: AnnotatedImage, detections: list[Detection], class_names: list[str]
) -> Matches:
    """Matches greedily by confidence. `class_names` share a category and count as one class."""
    if CATEGORY_NAMES.index(CATEGORY_BY_CLASS[class_names[0]]) not in image.checked_categories:
        return Matches(0, [], [])
    unmatched_edges = [label[:4] for label in image.labels if get_class_name(label) in class_names]
    matches = Matches(len(unmatched_edges), [], [])
    for detection in sorted(detections, reverse=True):
        if detection.class_name not in class_names:
            continue
        ious = box_iou(torch.tensor([detection.edges]), torch.tensor(unmatched_edges).view(-1, 4))
        if (ious >= MIN_MATCH_IOU).any():
            del unmatched_edges[int(ious.argmax())]
            matches.matched_confidences.append(detection.confidence)
        else:
            matches.unmatched_confidences.append(detection.confidence)
    return matches


def compute_score(matches_with_thresholds: Iterable[tuple[Matches, float]]) -> Score:
    label_count = match_count = false_alarm_count = 0
    for matches, threshold in matches_with_thresholds:
        label_count += matches.label_count
        match_count += sum(value >= threshold for value in matches.matched_confidences)
        false_alarm_count += sum(value >= threshold for value in matches.unmatched_confidences)
    detection_count = match_count + false_alarm_count
    return Score(
        label_count,
        detection_count,
        precision=match_count / max(1, detection_count),
        recall=match_count / max(1, label_count),
        f1=2 * match_count / max(1, label_count + detection_count),
    )
