"""Initializes the network's backbone from NanoDet-g's tfjs graph."""

import json
import math
from functools import partial
from pathlib import Path

import numpy as np
import torch
from torch import Tensor, nn

from .network import ConvUnit, DamageNetwork


def read_folded_convolutions(graph_path: Path, count: int) -> list[tuple[Tensor, Tensor]]:
    """Returns the OIHW kernel and the bias of the graph's first `count` convolutions."""
    graph = json.loads(graph_path.read_text())
    content = graph_path.with_suffix(".bin").read_bytes()
    tensors, offset = {}, 0
    for entry in graph["weightsManifest"][0]["weights"]:
        # Tensors typed float32 are stored as float16.
        stored_type = "float16" if entry["dtype"] == "float32" else "int32"
        values = np.frombuffer(content, stored_type, math.prod(entry["shape"]), offset)
        tensors[entry["name"]] = torch.tensor(values.reshape(entry["shape"])).float()
        offset += values.nbytes

    nodes = graph["modelTopology"]["node"]
    inputs_by_name = {node["name"]: node.get("input") for node in nodes}
    bias_by_input = {node["input"][0]: node["input"][1] for node in nodes if node["op"] == "Add"}
    convolutions = []
    for index in range(count):
        name = "PartitionedCall/convolution" + (f"_{index}" if index else "")
        kernel = tensors[inputs_by_name[name][1]].permute(3, 2, 0, 1)
        # NanoDet takes BGR and this network takes RGB.
        convolutions.append((kernel if index else kernel.flip(1), tensors[bias_by_input[name]]))
    return convolutions


def set_norm_statistics(is_pretrained: bool, norm: nn.BatchNorm2d, inputs: tuple[Tensor]) -> None:
    """Sets running statistics from `inputs`. A pretrained layer keeps computing the same output."""
    variance, mean = torch.var_mean(inputs[0], (0, 2, 3))
    norm.running_mean, norm.running_var = mean, variance
    if is_pretrained:
        norm.bias.add_(norm.weight * mean)
        norm.weight.mul_((variance + norm.eps).sqrt())


@torch.no_grad()
def initialize_network(network: DamageNetwork, graph_path: Path, sample_images: Tensor) -> None:
    """Loads the backbone, scales every filter to unit norm and calibrates BatchNorm."""
    backbone = nn.ModuleList([network.stem, network.stages])
    backbone_units = [unit for unit in backbone.modules() if isinstance(unit, ConvUnit)]
    convolutions = read_folded_convolutions(graph_path, len(backbone_units))
    for unit, (kernel, bias) in zip(backbone_units, convolutions, strict=True):
        unit.conv.weight.copy_(kernel)
        unit.norm.weight.copy_(kernel.flatten(1).norm(dim=1))
        unit.norm.bias.copy_(bias)

    hooks = []
    for unit in (module for module in network.modules() if isinstance(module, ConvUnit)):
        filter_norms = unit.conv.weight.flatten(1).norm(dim=1).clamp(min=1e-12)
        unit.conv.weight.div_(filter_norms[:, None, None, None])
        hook = partial(set_norm_statistics, unit in backbone_units)
        hooks.append(unit.norm.register_forward_pre_hook(hook))
    network.eval()(sample_images)
    for handle in hooks:
        handle.remove()
