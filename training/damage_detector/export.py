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
    """Returns the tensors of `OUTPUT_NAMES` for one image, each with one row per anchor."""

    def __init__(self, network: DamageNetwork) -> None:
        super().__init__()
        self.network = network

    def forward(self, image: Tensor) -> tuple[Tensor, Tensor, Tensor]:
        categories, subtypes, distances, points, strides = self.network(image)
        boxes = decode_boxes(distances[0], points, strides)
        return categories[0].sigmoid(), subtypes[0].softmax(-1), boxes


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
