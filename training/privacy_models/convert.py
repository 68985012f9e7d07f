"""Writes the anonymization models from their published weights. See docs/analysis.md."""

import argparse
import shutil
import tempfile
from pathlib import Path

from .nanodet import export_nanodet
from .quantization import save_as_int8, save_with_float16_kernels
from .text_detector import simplify_text_detector

REPOSITORY_DIRECTORY = Path(__file__).parents[2]
MODEL_DIRECTORY = REPOSITORY_DIRECTORY / "functions/models"
BASELINE_MODEL_DIRECTORY = REPOSITORY_DIRECTORY / "dev/benchmarks/models"
ROAD_USER_MODEL_NAME = "road-user-detector.onnx"
TEXT_MODEL_NAME = "text-detector.onnx"


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("nanodet_graph", type=Path, help="nanodet.json, beside nanodet.bin")
    parser.add_argument("text_model", type=Path, help="ch_PP-OCRv4_det_infer.onnx")
    parser.add_argument("calibration_directory", type=Path, help="JPEG street photos")
    arguments = parser.parse_args()

    with tempfile.TemporaryDirectory() as temporary_directory:
        float_path = Path(temporary_directory) / ROAD_USER_MODEL_NAME
        export_nanodet(arguments.nanodet_graph, float_path)
        save_as_int8(
            float_path, arguments.calibration_directory, MODEL_DIRECTORY / ROAD_USER_MODEL_NAME
        )
        save_with_float16_kernels(float_path, BASELINE_MODEL_DIRECTORY / ROAD_USER_MODEL_NAME)
    simplify_text_detector(arguments.text_model, MODEL_DIRECTORY / TEXT_MODEL_NAME)
    shutil.copyfile(arguments.text_model, BASELINE_MODEL_DIRECTORY / TEXT_MODEL_NAME)


if __name__ == "__main__":
    main()
