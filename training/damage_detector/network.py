"""The detector: NanoDet-g's backbone, a feature pyramid and an anchor-free head."""

from typing import NamedTuple

import torch
from torch import Tensor, nn
from torch.nn import functional

from .annotations import CATEGORY_NAMES, MARKING_SUBTYPES

STRIDES = (8, 16, 32)
# Each box edge is a distribution over distances of -1 to 14 strides from its anchor point.
BIN_COUNT = 16
FIRST_BIN_DISTANCE = -1
OUTPUT_WIDTHS = [len(CATEGORY_NAMES), len(MARKING_SUBTYPES), 4 * BIN_COUNT]
INITIAL_CATEGORY_LOGIT = -7.0
RGB_MEAN = (123.675, 116.28, 103.53)
RGB_STD = (58.395, 57.12, 57.375)


class Predictions(NamedTuple):
    category_logits: Tensor  # [batch, anchor, category]
    subtype_logits: Tensor  # [batch, anchor, subtype]
    distance_logits: Tensor  # [batch, anchor, 4, bin]
    anchor_points: Tensor  # [anchor, 2], in pixels
    anchor_strides: Tensor  # [anchor, 1]


def decode_boxes(distance_logits: Tensor, points: Tensor, strides: Tensor) -> Tensor:
    """Returns left, top, right and bottom in pixels."""
    bin_distances = torch.arange(BIN_COUNT, dtype=torch.float32) + FIRST_BIN_DISTANCE
    distances = (distance_logits.softmax(-1) * bin_distances).sum(-1) * strides
    return torch.cat([points - distances[..., :2], points + distances[..., 2:]], -1)


class ConvUnit(nn.Module):
    def __init__(self, in_width: int, out_width: int, kernel: int = 3, stride: int = 1) -> None:
        super().__init__()
        self.conv = nn.Conv2d(in_width, out_width, kernel, stride, kernel // 2, bias=False)
        self.norm = nn.BatchNorm2d(out_width, momentum=0.03)

    def forward(self, features: Tensor) -> Tensor:
        return functional.leaky_relu(self.norm(self.conv(features)), 0.1, inplace=True)


class BackboneBlock(nn.Module):
    def __init__(self, width: int) -> None:
        super().__init__()
        self.first = ConvUnit(width, width // 2)
        self.second = ConvUnit(width // 2, width // 2)

    def forward(self, features: Tensor) -> Tensor:
        first = self.first(features)
        return torch.cat([self.second(first), first], 1)


class BackboneStage(nn.Module):
    def __init__(self, width: int, block_count: int, stride: int) -> None:
        super().__init__()
        self.entry = ConvUnit(width, width, stride=stride)
        self.blocks = nn.Sequential(*(BackboneBlock(width) for _ in range(block_count)))
        self.exit = ConvUnit(width, width)

    def forward(self, features: Tensor) -> Tensor:
        entry = self.entry(features)
        return torch.cat([self.exit(self.blocks(entry)), entry], 1)


def create_head(width: int, depth: int) -> nn.Sequential:
    output = nn.Conv2d(width, sum(OUTPUT_WIDTHS), 1)
    nn.init.normal_(output.weight, std=0.01)
    # Initial boxes are a few strides wide, so that the first assignments overlap their labels.
    distance_bias = -0.4 * (torch.arange(BIN_COUNT) - 3.0).abs()
    category_bias = torch.full([len(CATEGORY_NAMES)], INITIAL_CATEGORY_LOGIT)
    output.bias = nn.Parameter(
        torch.cat([category_bias, torch.zeros(len(MARKING_SUBTYPES)), distance_bias.repeat(4)])
    )
    return nn.Sequential(*(ConvUnit(width, width) for _ in range(depth)), output)


def upsample_features(features: Tensor) -> Tensor:
    return functional.interpolate(features, scale_factor=2.0)


class DamageNetwork(nn.Module):
    """Takes RGB values of 0 to 255 as [batch, height, width, 3], sides in multiples of 32."""

    def __init__(self) -> None:
        super().__init__()
        self.stem = nn.Sequential(
            ConvUnit(3, 32, stride=2), nn.MaxPool2d(3, 2, 1), BackboneStage(32, 1, 1)
        )
        self.stages = nn.ModuleList(
            [BackboneStage(64, 2, 2), BackboneStage(128, 2, 2), BackboneStage(256, 3, 2)]
        )
        self.lateral_32 = ConvUnit(512, 128, kernel=1)
        self.global_context = nn.Linear(128, 128)
        self.lateral_16 = ConvUnit(256 + 128, 96, kernel=1)
        self.lateral_8 = ConvUnit(128, 48, kernel=1)
        self.top_down_8 = ConvUnit(96, 48, kernel=1)
        self.bottom_up_32 = ConvUnit(96, 128, stride=2)
        self.heads = nn.ModuleList([create_head(48, 1), create_head(96, 2), create_head(128, 2)])

    def compute_pyramid(self, images: Tensor) -> list[Tensor]:
        # onnxruntime broadcasts slowly along a last axis of 3, so the channels move first.
        mean, std = torch.tensor([RGB_MEAN, RGB_STD])[:, :, None, None].unbind()
        stage_8 = self.stages[0](self.stem((images.permute(0, 3, 1, 2).float() - mean) / std))
        stage_16 = self.stages[1](stage_8)
        level_32 = self.lateral_32(self.stages[2](stage_16))
        level_32 = level_32 + self.global_context(level_32.mean((2, 3)))[:, :, None, None]
        level_16 = self.lateral_16(torch.cat([stage_16, upsample_features(level_32)], 1))
        level_8 = self.lateral_8(stage_8) + upsample_features(self.top_down_8(level_16))
        return [level_8, level_16, level_32 + self.bottom_up_32(level_16)]

    def forward(self, images: Tensor) -> Predictions:
        outputs, points, strides = [], [], []
        levels = self.compute_pyramid(images)
        for level, head, stride in zip(levels, self.heads, STRIDES, strict=True):
            outputs.append(head(level).permute(0, 2, 3, 1).flatten(1, 2))
            rows, columns = torch.meshgrid(
                torch.arange(level.shape[2]), torch.arange(level.shape[3]), indexing="ij"
            )
            level_points = (torch.stack([columns, rows], -1).reshape(-1, 2).float() + 0.5) * stride
            points.append(level_points)
            strides.append(torch.full_like(level_points[:, :1], stride))
        categories, subtypes, distances = torch.cat(outputs, 1).split(OUTPUT_WIDTHS, -1)
        distances = distances.reshape(distances.shape[0], -1, 4, BIN_COUNT)
        return Predictions(categories, subtypes, distances, torch.cat(points), torch.cat(strides))
