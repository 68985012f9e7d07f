"""Rewrites the PP-OCRv4 text detector into an equivalent graph with fewer operations.

Each backbone layer is exported as Conv, Mul, Add, a hard swish in four operations, Mul, Add.
The element-wise operations take longer than the convolutions.
"""

from pathlib import Path

import numpy as np
import onnx
from onnx import NodeProto, helper, numpy_helper

from .quantization import load_with_initializers

AFFINE = ["Mul", "Add"]
HARD_SWISH = ["Add", "Clip", "Mul", "Div"]

Constants = dict[str, np.ndarray]


def find_sequences(nodes: list[NodeProto], op_types: list[str]) -> list[list[NodeProto]]:
    windows = (nodes[index : index + len(op_types)] for index in range(len(nodes)))
    return [window for window in windows if [node.op_type for node in window] == op_types]


def fold_output_affines(nodes: list[NodeProto], constants: Constants) -> None:
    """Folds each scalar Mul and Add that follows a convolution into its kernel and bias."""
    for conv, multiply, add in find_sequences(nodes, ["Conv", *AFFINE]):
        scale, offset = get_scalar(multiply, constants), get_scalar(add, constants)
        constants[conv.input[1]] = constants[conv.input[1]] * scale
        constants[conv.input[2]] = constants[conv.input[2]] * scale + offset
        conv.output[0] = add.output[0]
        nodes.remove(multiply)
        nodes.remove(add)


def get_scalar(node: NodeProto, constants: Constants) -> float:
    return next(constants[name].item() for name in node.input if name in constants)


def rewrite_activations(nodes: list[NodeProto], constants: Constants) -> None:
    """Replaces each hard swish and its affine with operations that keep the NCHWc layout."""
    for conv, *replaced in find_sequences(nodes, ["Conv", *HARD_SWISH, *AFFINE]):
        source, target = conv.output[0], replaced[-1].output[0]
        scale, offset = (get_scalar(node, constants) for node in replaced[-2:])
        product = helper.make_node("Mul", [source, f"{target}_gate"], [target])
        replacement = [
            helper.make_node("HardSigmoid", [source], [f"{target}_gate"], alpha=1 / 6),
            product,
        ]
        consumers = [node for node in nodes if target in node.input]
        if all(is_pointwise_convolution(node, constants) for node in consumers):
            for consumer in consumers:
                _, kernel_name, bias_name = consumer.input
                kernel = constants[kernel_name]
                constants[bias_name] = constants[bias_name] + offset * kernel.sum((1, 2, 3))
                constants[kernel_name] = kernel * scale
        else:
            # A padded convolution cannot absorb `offset`, so the affine stays, as a depthwise 1x1.
            channel_count = len(constants[conv.input[2]])
            product.output[0] = f"{target}_product"
            inputs = [product.output[0], f"{target}_scale", f"{target}_offset"]
            constants[inputs[1]] = np.full((channel_count, 1, 1, 1), scale, np.float32)
            constants[inputs[2]] = np.full(channel_count, offset, np.float32)
            replacement.append(helper.make_node("Conv", inputs, [target], group=channel_count))
        start = nodes.index(replaced[0])
        nodes[start : start + len(replaced)] = replacement


def is_pointwise_convolution(node: NodeProto, constants: Constants) -> bool:
    return node.op_type == "Conv" and constants[node.input[1]].shape[2:] == (1, 1)


def simplify_text_detector(model_path: Path, output_path: Path) -> None:
    model = load_with_initializers(model_path)
    nodes = list(model.graph.node)
    constants = {tensor.name: numpy_helper.to_array(tensor) for tensor in model.graph.initializer}
    fold_output_affines(nodes, constants)
    rewrite_activations(nodes, constants)

    used_names = sorted({name for node in nodes for name in node.input} & constants.keys())
    initializers = [numpy_helper.from_array(constants[name], name) for name in used_names]
    graph = helper.make_graph(
        nodes, "text_detector", model.graph.input, model.graph.output, initializers
    )
    model.graph.CopyFrom(graph)
    onnx.save(model, output_path)
