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
SQUEEZE_EXCITATION = ["GlobalAveragePool", "Conv", "Relu", "Conv", "HardSigmoid", "Mul", "Add"]
HEAD = ["ConvTranspose", "Add", "BatchNormalization", "Relu", "ConvTranspose", "Add", "Sigmoid"]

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


def rewrite_lateral_layers(nodes: list[NodeProto], constants: Constants) -> None:
    """Applies each lateral layer's channel gate to its kernel, not to its much larger output.

    The layer is `y + y * gate(mean(y))`, where `y` is a pointwise convolution without bias, which
    commutes with the mean.
    """
    constants["one"] = np.ones(1, np.float32)
    for conv, pool, *gate_nodes, _, add in find_sequences(nodes, ["Conv", *SQUEEZE_EXCITATION]):
        if not is_pointwise_convolution(conv, constants):
            continue
        (source, kernel), target = conv.input, add.output[0]
        nodes[nodes.index(conv) : nodes.index(add) + 1] = [
            helper.make_node("GlobalAveragePool", [source], [f"{target}_mean"]),
            helper.make_node("Conv", [f"{target}_mean", kernel], pool.output),
            *gate_nodes,
            helper.make_node("Add", [gate_nodes[-1].output[0], "one"], [f"{target}_gain"]),
            helper.make_node(
                "Transpose", [f"{target}_gain"], [f"{target}_rows"], perm=[1, 0, 2, 3]
            ),
            helper.make_node("Mul", [kernel, f"{target}_rows"], [f"{target}_kernel"]),
            helper.make_node("Conv", [source, f"{target}_kernel"], [target]),
        ]


def rewrite_head(nodes: list[NodeProto], constants: Constants) -> None:
    """Computes the two 2x2 transposed convolutions at their input's resolution.

    Their kernels do not overlap, so they equal two pointwise convolutions that give the 4x4 output
    pixels of each cell as 16 channels.
    """
    [(first, first_add, norm, _, second, second_add, sigmoid)] = find_sequences(nodes, HEAD)
    gamma, beta, mean, variance = (constants[name] for name in norm.input[1:])
    gain = gamma / np.sqrt(variance + helper.get_node_attr_value(norm, "epsilon"))
    bias = (constants[first_add.input[1]].ravel() - mean) * gain + beta
    # i: input channel. h: hidden channel. y, x: offset in the first kernel. v, u: in the second.
    first_kernel = np.einsum("ihyx,h->yxhi", constants[first.input[1]], gain)
    identity = np.eye(2, dtype=np.float32)
    second_kernel = np.einsum(
        "hvu,yY,xX->yvxuYXh", constants[second.input[1]][:, 0], identity, identity
    )
    constants["hidden_kernel"] = first_kernel.reshape(4 * len(bias), -1, 1, 1)
    constants["hidden_bias"] = np.tile(bias, 4)
    constants["logit_kernel"] = second_kernel.reshape(16, -1, 1, 1)
    constants["logit_bias"] = np.full(16, get_scalar(second_add, constants), np.float32)
    nodes[nodes.index(first) : nodes.index(sigmoid)] = [
        helper.make_node("Conv", [first.input[0], "hidden_kernel", "hidden_bias"], ["hidden"]),
        helper.make_node("Relu", ["hidden"], ["rectified"]),
        helper.make_node("Conv", ["rectified", "logit_kernel", "logit_bias"], ["logits"]),
        helper.make_node("DepthToSpace", ["logits"], sigmoid.input, blocksize=4),
    ]


def simplify_text_detector(model_path: Path, output_path: Path) -> None:
    model = load_with_initializers(model_path)
    nodes = list(model.graph.node)
    constants = {tensor.name: numpy_helper.to_array(tensor) for tensor in model.graph.initializer}
    fold_output_affines(nodes, constants)
    rewrite_activations(nodes, constants)
    rewrite_lateral_layers(nodes, constants)
    rewrite_head(nodes, constants)

    used_names = sorted({name for node in nodes for name in node.input} & constants.keys())
    initializers = [numpy_helper.from_array(constants[name], name) for name in used_names]
    graph = helper.make_graph(
        nodes, "text_detector", model.graph.input, model.graph.output, initializers
    )
    model.graph.CopyFrom(graph)
    onnx.save(model, output_path)
