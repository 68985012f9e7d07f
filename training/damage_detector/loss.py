"""Task-aligned label assignment (Feng et al., TOOD, 2021) and the detection loss."""

import torch
from torch import Tensor
from torch.nn import functional
from torchvision.ops import box_iou, generalized_box_iou_loss

from .annotations import UNKNOWN_SUBTYPE
from .network import BIN_COUNT, FIRST_BIN_DISTANCE, Predictions, decode_boxes
from .sampler import Target

ANCHORS_PER_LABEL = 10
# Thin labels are widened to this many pixels, so that they contain anchor points.
MIN_CANDIDATE_SIDE = 16
BOX_LOSS_WEIGHT = 3.5
DISTRIBUTION_LOSS_WEIGHT = 0.8
SUBTYPE_LOSS_WEIGHT = 1.5


def assign_anchors(
    scores: Tensor, boxes: Tensor, points: Tensor, labels: Tensor
) -> tuple[Tensor, Tensor, Tensor]:
    """Returns one image's positive anchor indices, with the label and target score of each."""
    centers = (labels[:, None, :2] + labels[:, None, 2:4]) / 2
    sizes = (labels[:, None, 2:4] - labels[:, None, :2]).clamp(min=MIN_CANDIDATE_SIDE)
    is_inside = ((points - centers).abs() < sizes / 2).all(-1)
    ious = box_iou(labels[:, :4], boxes).nan_to_num().clamp(0, 1) * is_inside
    alignments = scores.T[labels[:, 4].long()].sqrt() * ious**4

    top_alignments, top_indices = alignments.topk(ANCHORS_PER_LABEL)
    is_candidate = torch.zeros_like(is_inside).scatter(1, top_indices, top_alignments > 0)
    best_ious, label_indices = (ious * is_candidate).max(0)
    is_assigned = is_candidate & (label_indices == torch.arange(len(labels))[:, None])
    alignments = alignments * is_assigned
    scales = (ious * is_assigned).amax(1) / alignments.amax(1).clamp(min=1e-20)
    target_scores = (alignments * scales[:, None]).amax(0)

    anchor_indices = best_ious.nonzero()[:, 0]
    return anchor_indices, labels[label_indices[anchor_indices]], target_scores[anchor_indices]


@torch.no_grad()
def assign_batch(predictions: Predictions, targets: list[Target]) -> list[Tensor]:
    """Returns the image index, anchor index, label and target score of every positive anchor."""
    points = predictions.anchor_points
    scores = predictions.category_logits.sigmoid()
    boxes = decode_boxes(predictions.distance_logits, points, predictions.anchor_strides)
    no_indices = torch.empty(0, dtype=torch.long)
    rows = [(no_indices, no_indices, torch.empty(0, 6), torch.empty(0))]
    for index, target in enumerate(targets):
        if len(target.labels):
            assignment = assign_anchors(scores[index], boxes[index], points, target.labels)
            rows.append((torch.full_like(assignment[0], index), *assignment))
    return [torch.cat(column) for column in zip(*rows, strict=True)]


def compute_distribution_loss(distance_logits: Tensor, distances: Tensor) -> Tensor:
    """Cross-entropy against the two bins on either side of each distance, given in strides."""
    positions = (distances - FIRST_BIN_DISTANCE).clamp(0, BIN_COUNT - 1)
    bin_weights = (1 - (positions[..., None] - torch.arange(BIN_COUNT)).abs()).clamp(min=0)
    return -(distance_logits.log_softmax(-1) * bin_weights).sum(-1).mean(-1)


def compute_loss(predictions: Predictions, targets: list[Target]) -> Tensor:
    image_indices, anchor_indices, labels, target_scores = assign_batch(predictions, targets)

    category_targets = torch.zeros(predictions.category_logits.shape)
    category_targets[image_indices, anchor_indices, labels[:, 4].long()] = target_scores
    anchor_x = predictions.anchor_points[:, 0]
    category_mask = torch.stack(
        [target.checked_categories[(anchor_x >= target.split_x).long()] for target in targets]
    )
    category_loss = functional.binary_cross_entropy_with_logits(
        predictions.category_logits.contiguous(), category_targets, category_mask, reduction="sum"
    )

    points = predictions.anchor_points[anchor_indices]
    strides = predictions.anchor_strides[anchor_indices]
    distance_logits = predictions.distance_logits[image_indices, anchor_indices]
    distances = torch.cat([points - labels[:, :2], labels[:, 2:4] - points], 1) / strides
    boxes = decode_boxes(distance_logits, points, strides)
    subtype_losses = functional.cross_entropy(
        predictions.subtype_logits[image_indices, anchor_indices],
        labels[:, 5].long(),
        ignore_index=UNKNOWN_SUBTYPE,
        reduction="none",
    )
    anchor_losses = (
        BOX_LOSS_WEIGHT * generalized_box_iou_loss(boxes, labels[:, :4])
        + DISTRIBUTION_LOSS_WEIGHT * compute_distribution_loss(distance_logits, distances)
        + SUBTYPE_LOSS_WEIGHT * subtype_losses
    )
    return (category_loss + anchor_losses @ target_scores) / target_scores.sum().clamp(min=1)
