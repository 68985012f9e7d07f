"""Trains the detector on CPU cores until a wall-clock time, resuming from its checkpoint."""

import argparse
import copy
import tempfile
import time
from dataclasses import asdict, dataclass
from datetime import datetime
from pathlib import Path
from typing import NamedTuple

import cv2
import torch
from torch import Tensor, distributed

from .annotations import add_model_labels, read_coco_images, use_original_files
from .loss import compute_loss
from .network import DamageNetwork
from .optimizer import DetectorOptimizer
from .pretrained import initialize_network
from .sampler import CropSampler

WORKER_BATCH_SIZE = 16
WARMUP_STEP_COUNT = 30
CONSTANT_RATE_FRACTION = 0.25
AVERAGE_DECAY = 0.985
AVERAGE_INTERVAL_STEPS = 5
CHECKPOINT_INTERVAL_STEPS = 50


class Phase(NamedTuple):
    end_progress: float
    crop_width: int
    crop_height: int
    mosaic_probability: float


class Schedule(NamedTuple):
    peak_rate_factor: float
    phases: tuple[Phase, ...]


# Small crops come first because they cost less; the last phases run at the inference scale.
FIRST_SCHEDULE = Schedule(
    1.0,
    (
        Phase(0.22, 256, 160, 0.5),
        Phase(0.78, 320, 192, 0.5),
        Phase(0.92, 384, 224, 0.3),
        Phase(1.00, 384, 256, 0.0),
    ),
)
REFINEMENT_SCHEDULE = Schedule(
    0.7,
    (
        Phase(0.50, 352, 192, 0.6),
        Phase(0.88, 384, 224, 0.4),
        Phase(1.00, 416, 256, 0.0),
    ),
)


@dataclass
class TrainingState:
    progress: float = 0.0
    step_count: int = 0
    core_seconds: float = 0.0


def create_sampler(arguments: argparse.Namespace, seed: list[int]) -> CropSampler:
    images = [image for path in arguments.annotations for image in read_coco_images(path)]
    use_original_files(images, arguments.originals_directory)
    if arguments.model_labels:
        add_model_labels(images, arguments.model_labels)
    arguments.cache_directory.mkdir(parents=True, exist_ok=True)
    return CropSampler(images, arguments.cache_directory, seed)


def allocate_gradients(network: DamageNetwork) -> Tensor:
    """Makes every gradient a view of the returned buffer, which one all-reduce then sums."""
    parameters = [parameter for parameter in network.parameters() if parameter.requires_grad]
    sizes = [parameter.numel() for parameter in parameters]
    buffer = torch.zeros(sum(sizes))
    for parameter, view in zip(parameters, buffer.split(sizes), strict=True):
        parameter.grad = view.as_strided(parameter.shape, parameter.stride())
    return buffer


def update_average(average: dict[str, Tensor], network: DamageNetwork, step_count: int) -> None:
    decay = min(AVERAGE_DECAY, step_count / (step_count + 50))
    for name, value in network.state_dict().items():
        if value.is_floating_point():
            average[name].lerp_(value, 1 - decay)


def save_checkpoint(
    path: Path, network: DamageNetwork, average: dict[str, Tensor], state: TrainingState
) -> None:
    content = {"network": network.state_dict(), "average": average, "state": asdict(state)}
    temporary_path = path.with_suffix(".tmp")
    torch.save(content, temporary_path)
    temporary_path.replace(path)


def run_worker(rank: int, arguments: argparse.Namespace, rendezvous_url: str) -> None:
    torch.set_num_threads(1)
    torch.set_flush_denormal(True)
    cv2.setNumThreads(0)
    worker_count = arguments.worker_count
    distributed.init_process_group("gloo", rendezvous_url, rank=rank, world_size=worker_count)

    checkpoint = torch.load(arguments.checkpoint)
    state, average = TrainingState(**checkpoint["state"]), checkpoint["average"]
    network = DamageNetwork()
    network.load_state_dict(checkpoint["network"])
    torch.nn.utils.convert_conv2d_weight_memory_format(network, torch.channels_last)
    network.stem.requires_grad_(False).eval()
    optimizer = DetectorOptimizer(network)
    gradients = allocate_gradients(network)
    sampler = create_sampler(arguments, [rank, state.step_count])

    schedule = REFINEMENT_SCHEDULE if arguments.initial_checkpoint else FIRST_SCHEDULE
    initial, start_time = copy.copy(state), time.time()
    progress_per_second = (1 - initial.progress) / (arguments.end_time.timestamp() - start_time)
    losses = []
    while state.progress < 1:
        phase = next(phase for phase in schedule.phases if state.progress < phase.end_progress)
        gradients.zero_()
        crops, targets = sampler.draw_batch(
            WORKER_BATCH_SIZE, phase.crop_width, phase.crop_height, phase.mosaic_probability
        )
        loss = compute_loss(network(crops), targets)
        loss.backward()
        losses.append(loss.item())
        distributed.all_reduce(gradients)
        state.step_count += 1
        # Optimizer state is not saved, so the rate warms up again after each resume.
        warmup = min(1, (state.step_count - initial.step_count) / WARMUP_STEP_COUNT)
        decay = min(1, (1 - state.progress) / (1 - CONSTANT_RATE_FRACTION))
        optimizer.apply_gradients(schedule.peak_rate_factor * warmup * decay)

        # All workers use rank 0's clock, which keeps their rates and weights identical.
        elapsed_seconds = torch.tensor(time.time() - start_time)
        distributed.broadcast(elapsed_seconds, 0)
        state.progress = initial.progress + elapsed_seconds.item() * progress_per_second
        state.core_seconds = initial.core_seconds + elapsed_seconds.item() * worker_count
        if state.step_count % AVERAGE_INTERVAL_STEPS == 0:
            update_average(average, network, state.step_count)
        if rank == 0 and (state.step_count % CHECKPOINT_INTERVAL_STEPS == 0 or state.progress >= 1):
            save_checkpoint(arguments.checkpoint, network, average, state)
            print(f"{datetime.now():%X} {state} loss={sum(losses) / len(losses):.3f}")
            losses.clear()
    distributed.destroy_process_group()


def create_initial_network(arguments: argparse.Namespace) -> DamageNetwork:
    torch.manual_seed(0)
    network = DamageNetwork()
    if arguments.initial_checkpoint:
        network.load_state_dict(torch.load(arguments.initial_checkpoint)["average"])
    else:
        sample_images, _ = create_sampler(arguments, [0]).draw_batch(48, 320, 192, 0)
        initialize_network(network, arguments.nanodet_graph, sample_images)
    return network


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--annotations", type=Path, nargs="+", required=True)
    parser.add_argument("--originals-directory", type=Path, required=True)
    parser.add_argument("--cache-directory", type=Path, required=True, help="receives 7 GB")
    parser.add_argument("--model-labels", type=Path)
    weights = parser.add_mutually_exclusive_group(required=True)
    weights.add_argument("--nanodet-graph", type=Path, help="path to nanodet.json")
    weights.add_argument("--initial-checkpoint", type=Path, help="a finished run to refine")
    parser.add_argument("--checkpoint", type=Path, required=True)
    parser.add_argument("--end-time", type=datetime.fromisoformat, required=True, help="ISO 8601")
    parser.add_argument("--worker-count", type=int, default=2)
    arguments = parser.parse_args()
    if arguments.end_time.timestamp() <= time.time():
        parser.error(f"--end-time {arguments.end_time} is in the past")

    if not arguments.checkpoint.exists():
        network = create_initial_network(arguments)
        save_checkpoint(arguments.checkpoint, network, network.state_dict(), TrainingState())
    with tempfile.TemporaryDirectory() as directory:
        rendezvous_url = (Path(directory) / "rendezvous").as_uri()
        torch.multiprocessing.spawn(run_worker, (arguments, rendezvous_url), arguments.worker_count)


if __name__ == "__main__":
    main()
