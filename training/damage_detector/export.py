"""Exports a checkpoint's averaged weights as an ONNX model, with uncalibrated settings."""

import argparse
from pathlib import Path

import torch
from torch import Tensor, nn

from privacy_models.quantization import save_with_float16_kernels

from .annotations import CATEGORY_NAMES
from .network import DamageNetwork, decode_boxes
from .settings import UNCALIBRATED_THRESHOLD, write_settings

OUTPUT_NAMES = ["category_scores", "subtype_scores", "boxes"]


class InferenceModel(nn.Module):
    """Returns one row per anchor, averaged over the image and its mirror image."""

    def __init__(self, network: DamageNetwork) -> None:
        super().__init__()
        self.network = network

    def forward(self, image: Tensor) -> tuple[Tensor, Tensor, Tensor]:
        predictions = self.network(torch.cat([image, image.flip(2)]))
        points, strides = predictions.anchor_points, predictions.anchor_strides
        # Anchors are in row-major order, so a mirrored anchor is at an offset in the same row.
        offsets = ((image.shape[2] - 2 * points[:, 0]) / strides[:, 0]).long()
        mirror_indices = torch.arange(points.shape[0]) + offsets

        categories = predictions.category_logits.sigmoid()
        subtypes = predictions.subtype_logits.softmax(-1)
        distances = predictions.distance_logits
        mirror_distances = distances[1, mirror_indices][:, [2, 1, 0, 3]]
        return (
            (categories[0] + categories[1, mirror_indices]) / 2,
            (subtypes[0] + subtypes[1, mirror_indices]) / 2,
            decode_boxes((distances[0] + mirror_distances) / 2, points, strides),
        )


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--checkpoint", type=Path, required=True)
    parser.add_argument("--output", type=Path, required=True)
    arguments = parser.parse_args()

    network = DamageNetwork()
    network.load_state_dict(torch.load(arguments.checkpoint)["average"])
    output_axes = {name: {0: "anchor"} for name in OUTPUT_NAMES}
    torch.onnx.export(
        InferenceModel(network).eval(),
        (torch.zeros(1, 288, 512, 3, dtype=torch.uint8),),
        arguments.output,
        input_names=["image"],
        output_names=OUTPUT_NAMES,
        dynamic_axes={"image": {1: "height", 2: "width"}, **output_axes},
        dynamo=False,
    )
    save_with_float16_kernels(arguments.output, arguments.output)
    thresholds = [UNCALIBRATED_THRESHOLD] * len(CATEGORY_NAMES)
    write_settings(arguments.output.with_suffix(".json"), thresholds, possible_class_names=[])


if __name__ == "__main__":
    main()
