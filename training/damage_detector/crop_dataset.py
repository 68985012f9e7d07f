"""Cuts a square COCO dataset to a phone's frame shape, to measure accuracy on that shape."""

import argparse
import json
from pathlib import Path

from PIL import Image

# Left, top, right and bottom, as fractions of the square.
REGION_BY_SHAPE = {"wide": (0, 7 / 16, 1, 1), "portrait": (7 / 32, 0, 25 / 32, 1)}
MIN_VISIBLE_FRACTION = 0.25


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--annotations", type=Path, required=True)
    parser.add_argument("--shape", choices=REGION_BY_SHAPE, required=True)
    parser.add_argument("--output-directory", type=Path, required=True)
    arguments = parser.parse_args()

    dataset = json.loads(arguments.annotations.read_text())
    region_by_id = {}
    for image in dataset["images"]:
        left, top, right, bottom = (
            round(fraction * image["width"]) for fraction in REGION_BY_SHAPE[arguments.shape]
        )
        region_by_id[image["id"]] = (left, top, right, bottom)
        output_path = arguments.output_directory / image["file_name"]
        output_path.parent.mkdir(parents=True, exist_ok=True)
        with Image.open(arguments.annotations.parent / image["file_name"]) as file:
            file.crop((left, top, right, bottom)).save(output_path, quality=95)
        image.update(width=right - left, height=bottom - top)

    visible_annotations = []
    for annotation in dataset["annotations"]:
        left, top, right, bottom = region_by_id[annotation["image_id"]]
        x, y, full_width, full_height = annotation["bbox"]
        width = max(0, min(x + full_width, right) - max(x, left))
        height = max(0, min(y + full_height, bottom) - max(y, top))
        if width * height > MIN_VISIBLE_FRACTION * full_width * full_height:
            bbox = [max(0, x - left), max(0, y - top), width, height]
            visible_annotations.append(annotation | {"bbox": bbox, "area": width * height})
    dataset["annotations"] = visible_annotations
    (arguments.output_directory / "annotations.json").write_text(json.dumps(dataset))


if __name__ == "__main__":
    main()
