"""Reduces the precision of an ONNX model."""

import random
from pathlib import Path

import numpy as np
import onnx
from onnx import TensorProto, helper, numpy_helper
from onnxruntime.quantization import CalibrationDataReader, QuantType, quantize_static
from PIL import Image

CALIBRATION_IMAGE_COUNT = 48
CALIBRATION_SIZE = (416, 416)


class CalibrationImages(CalibrationDataReader):
    def __init__(self, image_directory: Path) -> None:
        paths = sorted(image_directory.glob("*.jpg"))
        self.paths = random.Random(0).sample(paths, CALIBRATION_IMAGE_COUNT)

    def get_next(self) -> dict[str, np.ndarray] | None:
        if not self.paths:
            return None
        image = Image.open(self.paths.pop()).convert("RGB").resize(CALIBRATION_SIZE)
        return {"image": np.asarray(image)[None]}


def load_with_initializers(model_path: Path) -> onnx.ModelProto:
    """Loads a model and turns its Constant nodes into initializers."""
    model = onnx.load(model_path)
    for node in [node for node in model.graph.node if node.op_type == "Constant"]:
        values = numpy_helper.to_array(node.attribute[0].t)
        model.graph.initializer.append(numpy_helper.from_array(values, node.output[0]))
        model.graph.node.remove(node)
    return model


def list_output_nodes(graph: onnx.GraphProto) -> list[str]:
    """The last convolution of each head, which a Transpose follows, and the final Concat nodes."""
    transposed_names = {node.input[0] for node in graph.node if node.op_type == "Transpose"}
    tensor_names = transposed_names | {output.name for output in graph.output}
    return [node.name for node in graph.node if node.output[0] in tensor_names]


def save_as_int8(model_path: Path, image_directory: Path, output_path: Path) -> None:
    model = load_with_initializers(model_path)
    quantize_static(
        model,
        output_path,
        CalibrationImages(image_directory),
        op_types_to_quantize=["Conv", "LeakyRelu", "MaxPool", "Concat", "Add", "Resize"],
        # Quantized outputs would be clipped to the highest score in the calibration images.
        nodes_to_exclude=list_output_nodes(model.graph),
        activation_type=QuantType.QUInt8,
        weight_type=QuantType.QInt8,
        per_channel=True,
        # 7-bit weights cannot saturate the 16-bit sums that CPUs without VNNI use.
        reduce_range=True,
    )


def save_with_float16_kernels(model_path: Path, output_path: Path) -> None:
    """Halves the file. onnxruntime folds the casts when it loads, and computes in float32."""
    model = load_with_initializers(model_path)
    for kernel in (tensor for tensor in model.graph.initializer if len(tensor.dims) == 4):
        name, stored_name = kernel.name, f"{kernel.name}_float16"
        values = numpy_helper.to_array(kernel).astype(np.float16)
        kernel.CopyFrom(numpy_helper.from_array(values, stored_name))
        cast = helper.make_node("Cast", [stored_name], [name], to=TensorProto.FLOAT)
        model.graph.node.insert(0, cast)
    onnx.save(model, output_path)
