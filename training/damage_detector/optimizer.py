"""Muon (Jordan et al., 2024) for convolution kernels, and AdamW for the other parameters."""

import torch
from torch import Tensor, nn

from .network import ConvUnit, DamageNetwork

BACKBONE_KERNEL_RATE = 0.007
HEAD_KERNEL_RATE = 0.016
KERNEL_MOMENTUM = 0.9
KERNEL_WEIGHT_DECAY = 0.04
ADAM_RATES = {"backbone": 0.001, "head": 0.002, "output": 0.006}
NEWTON_SCHULZ_COEFFICIENTS = (3.4445, -4.7750, 2.0315)
NEWTON_SCHULZ_STEP_COUNT = 4


def orthogonalize_rows(matrix: Tensor) -> Tensor:
    """Newton-Schulz iteration on the Gram matrix, which is cheaper for a wide `matrix`."""
    constant, linear, quadratic = NEWTON_SCHULZ_COEFFICIENTS
    matrix = matrix / (matrix.norm() + 1e-12)
    gram = matrix @ matrix.T
    factors: list[Tensor] = []
    for _ in range(NEWTON_SCHULZ_STEP_COUNT):
        if factors:
            gram = factors[-1] @ gram @ factors[-1]
        factor = torch.addmm(gram, gram, gram, beta=linear, alpha=quadratic)
        factor.diagonal().add_(constant)
        factors.append(factor)
    return torch.linalg.multi_dot([*reversed(factors), matrix])


class DetectorOptimizer:
    def __init__(self, network: DamageNetwork) -> None:
        backbone = set(network.stages.parameters())
        units = [unit for unit in network.modules() if isinstance(unit, ConvUnit)]
        self.kernels = [unit.conv.weight for unit in units if unit.conv.weight.requires_grad]
        self.kernel_rates = [
            BACKBONE_KERNEL_RATE if kernel in backbone else HEAD_KERNEL_RATE
            for kernel in self.kernels
        ]
        self.momenta = [torch.zeros_like(kernel) for kernel in self.kernels]

        groups: dict[str, list[nn.Parameter]] = {name: [] for name in ADAM_RATES}
        for module in network.modules():
            if isinstance(module, nn.Conv2d) and module.bias is not None:
                groups["output"] += module.parameters()
            elif isinstance(module, nn.BatchNorm2d | nn.Linear) and module.weight.requires_grad:
                groups["backbone" if module.weight in backbone else "head"] += module.parameters()
        self.adam = torch.optim.AdamW(
            [{"params": group} for group in groups.values()],
            betas=(0.9, 0.99),
            weight_decay=0,
            fused=True,
        )

    @torch.no_grad()
    def apply_gradients(self, rate_factor: float) -> None:
        for group, rate in zip(self.adam.param_groups, ADAM_RATES.values(), strict=True):
            group["lr"] = rate * rate_factor
        self.adam.step()
        for kernel, momentum, rate in zip(
            self.kernels, self.momenta, self.kernel_rates, strict=True
        ):
            assert kernel.grad is not None
            momentum.lerp_(kernel.grad, 1 - KERNEL_MOMENTUM)
            # In channels-last order, flattening a kernel needs no copy.
            direction = kernel.grad.lerp_(momentum, KERNEL_MOMENTUM).permute(0, 2, 3, 1)
            update = orthogonalize_rows(direction.flatten(1)).view(direction.shape)
            kernel.mul_(1 - rate * rate_factor * KERNEL_WEIGHT_DECAY)
            kernel.sub_(update.permute(0, 3, 1, 2), alpha=rate * rate_factor)
