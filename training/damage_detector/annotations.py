"""Reads the COCO annotations and the model-labelled additions into one list of images."""

import json
from collections import defaultdict
from dataclasses import dataclass
from pathlib import Path
from typing import NamedTuple

# The network scores 12 categories. They yield 15 classes: `faded_marking` splits by its
# predicted subtype, and `pothole` by its size.
CATEGORY_NAMES = (
    "longitudinal_crack",
    "longitudinal_joint",
    "transverse_crack",
    "transverse_joint",
    "alligator_crack",
    "pothole",
    "faded_crosswalk",
    "faded_marking",
    "manhole_cover",
    "patch",
    "sealed_crack",
    "edge_break",
)
MARKING_SUBTYPES = ("line", "stop_line", "symbol")
MARKING_CLASS_NAMES = ("faded_lane_line", "faded_stop_line", "faded_symbol")
UNKNOWN_SUBTYPE = -1


class Label(NamedTuple):
    """One labelled box, with its edges as fractions of the image's size."""

    left: float
    top: float
    right: float
    bottom: float
    category_index: int
    subtype_index: int = UNKNOWN_SUBTYPE


@dataclass
class AnnotatedImage:
    path: Path
    labels: list[Label]
    # Categories outside this set may be visible without a label: loss and scores ignore them.
    checked_categories: set[int]


def read_coco_images(annotations_path: Path) -> list[AnnotatedImage]:
    dataset = json.loads(annotations_path.read_text())
    index_by_id = {item["id"]: CATEGORY_NAMES.index(item["name"]) for item in dataset["categories"]}
    ids_by_source = {item["name"]: item["labelled_categories"] for item in dataset["sources"]}
    annotations_by_image = defaultdict(list)
    for annotation in dataset["annotations"]:
        annotations_by_image[annotation["image_id"]].append(annotation)

    images = []
    for image in dataset["images"]:
        labels = []
        for annotation in annotations_by_image[image["id"]]:
            x, y, width, height = annotation["bbox"]
            subtype = annotation.get("subtype")
            labels.append(
                Label(
                    x / image["width"],
                    y / image["height"],
                    (x + width) / image["width"],
                    (y + height) / image["height"],
                    index_by_id[annotation["category_id"]],
                    MARKING_SUBTYPES.index(subtype) if subtype else UNKNOWN_SUBTYPE,
                )
            )
        checked = {index_by_id[category_id] for category_id in ids_by_source[image["source"]]}
        images.append(AnnotatedImage(annotations_path.parent / image["file_name"], labels, checked))
    return images


def add_model_labels(images: list[AnnotatedImage], labels_path: Path) -> None:
    """Adds the boxes and checked categories of a file in `training/labels/` to `images`."""
    image_by_name = {image.path.name: image for image in images}
    for entry in json.loads(labels_path.read_text())["images"]:
        image = image_by_name[entry["file_name"]]
        image.checked_categories.update(map(CATEGORY_NAMES.index, entry["checked_classes"]))
        for box in entry["boxes"]:
            x, y, width, height = box["bbox"]
            category_index = CATEGORY_NAMES.index(box["class_name"])
            image.labels.append(Label(x, y, x + width, y + height, category_index))


def use_original_files(images: list[AnnotatedImage], originals_directory: Path) -> None:
    """Points each image at its full-resolution file, where `extract_images` found one."""
    for image in images:
        original_path = originals_directory / image.path.name
        if original_path.exists():
            image.path = original_path
