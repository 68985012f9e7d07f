"""Draws augmented training crops."""

import math
import os
from pathlib import Path
from typing import NamedTuple

import cv2
import numpy as np
import torch
from PIL import Image
from torch import Tensor

from .annotations import CATEGORY_NAMES, AnnotatedImage, Label

EMPTY_IMAGE_WEIGHT = 2.0
RARE_SUBTYPE_WEIGHT = 2.0
WEIGHT_BY_CATEGORY = {
    "longitudinal_joint": 1.7,
    "transverse_crack": 1.3,
    "transverse_joint": 5.0,
    "faded_crosswalk": 1.7,
    "patch": 2.5,
    "sealed_crack": 7.0,
    "edge_break": 4.0,
}
CACHED_IMAGE_SIDE = 448
MAX_LOG_SCALE = 0.28
MAX_LOG_STRETCH = 0.1
MIN_VISIBLE_FRACTION = 0.25
PADDING_VALUE = 114
ROAD_TILE_PROBABILITY = 0.92
PRIVACY_MASK_PROBABILITY = 0.35


class Target(NamedTuple):
    labels: Tensor  # [label, 6]: the fields of `Label`, with edges in crop pixels
    checked_categories: Tensor  # [2, category]: for the tiles left and right of `split_x`
    split_x: int


def get_label_weight(label: Label) -> float:
    if label.subtype_index > 0:
        return RARE_SUBTYPE_WEIGHT
    return WEIGHT_BY_CATEGORY.get(CATEGORY_NAMES[label.category_index], 1.0)


def load_cached_pixels(image_path: Path, cache_directory: Path) -> np.ndarray:
    """Decodes each JPEG once, since decoding would otherwise take a sixth of the CPU time."""
    cache_path = cache_directory / f"{image_path.stem}.npy"
    if not cache_path.exists():
        temporary_path = cache_directory / f"{os.getpid()}.npy"
        with Image.open(image_path) as image:
            resized = image.convert("RGB").resize((CACHED_IMAGE_SIDE, CACHED_IMAGE_SIDE))
        np.save(temporary_path, np.asarray(resized))
        temporary_path.replace(cache_path)
    return np.load(cache_path, mmap_mode="r")


class CropSampler:
    def __init__(
        self, images: list[AnnotatedImage], cache_directory: Path, seed: list[int]
    ) -> None:
        self.images = images
        self.cache_directory = cache_directory
        self.random = np.random.default_rng(seed)
        self.weights = np.array(
            [max(map(get_label_weight, item.labels), default=EMPTY_IMAGE_WEIGHT) for item in images]
        )
        self.queued_indices: list[int] = []

    def draw_batch(
        self, batch_size: int, width: int, height: int, mosaic_probability: float
    ) -> tuple[Tensor, list[Target]]:
        """Returns `width` x `height` crops of images scaled to about `width` pixels a side."""
        crops, targets = [], []
        for _ in range(batch_size):
            tile_widths = [width]
            if self.random.random() < mosaic_probability:
                split_x = round(width * self.random.uniform(0.35, 0.65))
                tile_widths = [split_x, width - split_x]
            tiles = [self.draw_tile(width, tile_width, height) for tile_width in tile_widths]
            pixels, labels, checked = zip(*tiles, strict=True)
            for right_labels in labels[1:]:
                right_labels[:, [0, 2]] += tile_widths[0]
            crops.append(np.hstack(pixels))
            targets.append(
                Target(
                    torch.from_numpy(np.vstack(labels)).float(),
                    torch.from_numpy(np.stack([checked[0], checked[-1]])).float(),
                    tile_widths[0],
                )
            )
        return torch.from_numpy(np.stack(crops)), targets

    def draw_image(self) -> AnnotatedImage:
        """Iterates over shuffled epochs, in which an image appears its weight's number of times."""
        if not self.queued_indices:
            counts = (self.weights + self.random.random(len(self.images))).astype(int)
            indices = np.repeat(np.arange(len(self.images)), counts)
            self.queued_indices = self.random.permutation(indices).tolist()
        return self.images[self.queued_indices.pop()]

    def draw_tile(
        self, image_side: int, width: int, height: int
    ) -> tuple[np.ndarray, np.ndarray, np.ndarray]:
        """Returns one image's pixels, labels and checked-category mask."""
        image = self.draw_image()
        log_scale = self.random.uniform(-MAX_LOG_SCALE, MAX_LOG_SCALE)
        log_stretch = self.random.uniform(-MAX_LOG_STRETCH, MAX_LOG_STRETCH, 2)
        scaled_size = np.round(image_side * np.exp(log_scale + log_stretch)).astype(int)
        labels = np.array(image.labels, dtype=np.float64).reshape(-1, 6)
        labels[:, :4] *= np.tile(scaled_size, 2)

        tile_size = np.array([width, height])
        origin = self.draw_origin(labels, scaled_size, tile_size)
        scales = scaled_size / CACHED_IMAGE_SIDE
        transform = np.column_stack([np.diag(scales), (scales - 1) / 2 - origin])
        source = load_cached_pixels(image.path, self.cache_directory)
        tile = cv2.warpAffine(source, transform, (width, height), borderValue=(PADDING_VALUE,) * 3)

        full_areas = (labels[:, 2:4] - labels[:, :2]).prod(1)
        labels[:, :4] = (labels[:, :4] - np.tile(origin, 2)).clip(0, np.tile(tile_size, 2))
        sizes = labels[:, 2:4] - labels[:, :2]
        labels = labels[(sizes.prod(1) > MIN_VISIBLE_FRACTION * full_areas) & (sizes.min(1) > 1)]

        pixels = self.jitter_colors(tile)
        if self.random.random() < PRIVACY_MASK_PROBABILITY:
            self.add_privacy_mask(pixels, labels)
        if self.random.random() < 0.5:
            pixels = cv2.flip(pixels, 1)
            labels[:, [0, 2]] = width - labels[:, [2, 0]]
        return pixels, labels, np.isin(range(len(CATEGORY_NAMES)), list(image.checked_categories))

    def draw_origin(
        self, labels: np.ndarray, scaled_size: np.ndarray, tile_size: np.ndarray
    ) -> np.ndarray:
        """Positions most tiles around a label or, without labels, on the road at the bottom."""
        slack = scaled_size - tile_size
        origin = slack * self.random.random(2)
        if self.random.random() < ROAD_TILE_PROBABILITY:
            origin[1] = slack[1] * self.random.uniform(0.7, 1.2)
            if len(labels):
                label = labels[self.random.integers(len(labels))]
                first_origin = label[2:4] - tile_size
                origin = first_origin + (label[:2] - first_origin) * self.random.random(2)
        return origin.clip(np.minimum(slack, 0), np.maximum(slack, 0)).round().astype(int)

    def add_privacy_mask(self, pixels: np.ndarray, labels: np.ndarray) -> None:
        """Imitates the anonymizer's 3 x 3 mosaic, whose edges must not be taken for damage."""
        tile_size = np.array(pixels.shape[1::-1])
        size = (tile_size * self.random.uniform(0.1, 0.45, 2)).astype(int)
        start = self.random.integers(tile_size - size + 1)
        end = start + size
        if not ((labels[:, :2] < end) & (labels[:, 2:4] > start)).all(1).any():
            region = pixels[start[1] : end[1], start[0] : end[0]]
            cells = cv2.resize(region, (3, 3), interpolation=cv2.INTER_AREA)
            region[:] = cv2.resize(cells, size.tolist(), interpolation=cv2.INTER_NEAREST)

    def jitter_colors(self, pixels: np.ndarray) -> np.ndarray:
        """Varies saturation, white balance, contrast and brightness with one affine transform."""
        saturation = self.random.uniform(0.5, 1.5)
        contrast = math.exp(self.random.uniform(-0.3, 0.3))
        gains = math.exp(self.random.uniform(-0.3, 0.25)) * self.random.uniform(0.96, 1.04, (3, 1))
        mixing = saturation * np.eye(3) + (1 - saturation) / 3
        offsets = np.full((3, 1), (1 - contrast) * PADDING_VALUE)
        return cv2.transform(pixels, gains * np.hstack([contrast * mixing, offsets]))
