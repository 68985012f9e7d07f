"""NanoDet-g for people and vehicles, rebuilt from its tfjs graph."""

from pathlib import Path

import torch
from torch import Tensor, nn
from torch.nn import functional

from damage_detector.pretrained import read_folded_convolutions

CONVOLUTION_COUNT = 34
COCO_CLASS_COUNT = 80
# person, bicycle, car, motorcycle, bus, truck
KEPT_CLASS_INDEXES = [0, 1, 2, 3, 5, 7]
DISTANCE_BIN_COUNT = 11
OUTPUT_STRIDES = (8, 16, 32)
# Block count and stride of each backbone stage.
STAGES = ((1, 1), (2, 2), (2, 2), (3, 2))
RGB_MEAN = (123.675, 116.28, 103.53)
RGB_STD = (58.395, 57.12, 57.375)
# Subtracted from every channel. An integer offset lets 8-bit input be quantized without loss.
INPUT_OFFSET = 114.0


def resample(features: Tensor, scale: float) -> Tensor:
    return functional.interpolate(features, scale_factor=scale, mode="bilinear")


class NanoDet(nn.Module):
    """Maps uint8 RGB [1, height, width, 3] to class scores and box distances in pixels.

    Both outputs have one row per grid cell: stride 8, then 16, then 32, each in row-major order.
    """

    def __init__(self, graph_path: Path) -> None:
        super().__init__()
        self.convolutions = read_folded_convolutions(graph_path, CONVOLUTION_COUNT)

        kernel, bias = self.convolutions[0]
        kernel = kernel / torch.tensor(RGB_STD)[:, None, None]
        residual_mean = torch.tensor(RGB_MEAN) - INPUT_OFFSET
        self.convolutions[0] = (kernel, bias - kernel.sum((2, 3)) @ residual_mean)

        for index in (-5, -3, -1):
            kernel, bias = self.convolutions[index]
            channels = [*KEPT_CLASS_INDEXES, *range(COCO_CLASS_COUNT, len(bias))]
            self.convolutions[index] = (kernel[channels], bias[channels])

    def forward(self, image: Tensor) -> tuple[Tensor, Tensor]:
        convolutions = iter(self.convolutions)

        def convolve(features: Tensor, stride: int = 1) -> Tensor:
            kernel, bias = next(convolutions)
            return functional.conv2d(features, kernel, bias, stride, int(kernel.shape[-1]) // 2)

        def apply_unit(features: Tensor, stride: int = 1) -> Tensor:
            return functional.leaky_relu(convolve(features, stride), 0.1)

        features = convolve((image.float() - INPUT_OFFSET).permute(0, 3, 1, 2), stride=2)
        # LeakyReLU is monotonic, so it commutes with pooling and runs on a quarter of the values.
        features = functional.leaky_relu(functional.max_pool2d(features, 3, 2, 1), 0.1)
        stage_outputs = []
        for block_count, stride in STAGES:
            entry = features = apply_unit(features, stride)
            for _ in range(block_count):
                first = apply_unit(features)
                features = torch.cat([apply_unit(first), first], 1)
            features = torch.cat([apply_unit(features), entry], 1)
            stage_outputs.append(features)

        levels = [convolve(output) for output in stage_outputs[1:]]
        for index in (1, 0):
            levels[index] = levels[index] + resample(levels[index + 1], 2)
        for index in (1, 2):
            levels[index] = levels[index] + resample(levels[index - 1], 0.5)

        class_count = len(KEPT_CLASS_INDEXES)
        scores, distances = [], []
        for level, stride in zip(levels, OUTPUT_STRIDES, strict=True):
            cells = convolve(apply_unit(level)).permute(0, 2, 3, 1)
            cells = cells.reshape(-1, class_count + 4 * DISTANCE_BIN_COUNT)
            bin_weights = cells[:, class_count:].reshape(-1, DISTANCE_BIN_COUNT).softmax(1)
            bin_distances = torch.arange(DISTANCE_BIN_COUNT).float()[:, None] * stride
            scores.append(cells[:, :class_count].sigmoid())
            distances.append((bin_weights @ bin_distances).reshape(-1, 4))
        return torch.cat(scores), torch.cat(distances)


def export_nanodet(graph_path: Path, output_path: Path) -> None:
    torch.onnx.export(
        NanoDet(graph_path),
        (torch.zeros(1, 64, 64, 3, dtype=torch.uint8),),
        output_path,
        input_names=["image"],
        output_names=["scores", "distances"],
        dynamic_axes={
            "image": {1: "height", 2: "width"},
            "scores": {0: "cell_count"},
            "distances": {0: "cell_count"},
        },
        opset_version=17,
        dynamo=False,
    )
