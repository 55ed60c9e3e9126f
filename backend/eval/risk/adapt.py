"""Fine-tunes the embedding model to read risk, through low-rank adapters. train.ts runs it.

Arguments: the model's folder and the file to write. Standard input: the epochs as JSON, each a
list of [text, label]. The file holds a graph and the adapters; it names
the model's own weights without holding them.
"""

import json
import random
import sys

import onnx
import torch
import torch.nn.functional as F
from onnx import helper, numpy_helper
from tokenizers import Tokenizer
from torch import nn

LAYERS, WIDTH, HEADS, TOPICS = 6, 384, 12, 8
RANK, RATE, HEAD_RATE, BATCH, DROPOUT = 24, 2e-3, 1e-2, 24, 0.1
QUERY_KEY_VALUE = ["attention.self.query", "attention.self.key", "attention.self.value"]

folder, target = sys.argv[1:]
torch.set_num_threads(1)
torch.manual_seed(0)
random.seed(0)

hub = onnx.load(f"{folder}/onnx/model_quantized.onnx").graph
weights = {one.name: torch.tensor(numpy_helper.to_array(one)) for one in hub.initializer}
matrices = {
    node.name[1:].removesuffix("/MatMul_quant").replace("/", "."): node.input[1].removesuffix("_quantized")
    for node in hub.node
    if node.op_type == "MatMulInteger"
}
tokenizer = Tokenizer.from_file(f"{folder}/tokenizer.json")
tokenizer.no_padding()


def int8_parts(name):
    return [f"{name}_quantized", f"{name}_scale", f"{name}_zero_point"]


def unquantised(name):
    whole, scale, zero = (weights[part].float() for part in int8_parts(name))
    return (whole - zero) * scale


def encoder(steps, ids):
    """Each topic's log odds. `steps` either computes it or writes it as a graph."""
    x = steps.norm("embeddings", steps.embed(ids))
    for layer in (f"encoder.layer.{index}" for index in range(LAYERS)):
        seen = steps.attend(*(steps.project(f"{layer}.{part}", x) for part in QUERY_KEY_VALUE))
        x = steps.norm(f"{layer}.attention.output", steps.add(x, steps.project(f"{layer}.attention.output.dense", seen)))
        widened = steps.gelu(steps.project(f"{layer}.intermediate.dense", x))
        x = steps.norm(f"{layer}.output", steps.add(x, steps.project(f"{layer}.output.dense", widened)))
    return steps.score(x)


class Training:
    gelu = staticmethod(F.gelu)

    def __init__(self):
        self.frozen = {name: unquantised(matrix) for name, matrix in matrices.items()}
        self.tables = [unquantised(f"embeddings.{kind}_embeddings.weight") for kind in ("word", "position", "token_type")]
        self.learnt = {"head": torch.randn(WIDTH, TOPICS) * 0.05, "head.bias": torch.full((TOPICS,), -2.5)}
        for name, matrix in self.frozen.items():
            inputs, outputs = matrix.shape
            self.learnt[f"{name}.down"] = torch.randn(inputs, RANK) / inputs**0.5
            self.learnt[f"{name}.up"] = torch.zeros(RANK, outputs)
        for tensor in self.learnt.values():
            tensor.requires_grad_()

    def embed(self, ids):
        self.is_word = ids > 0
        word, position, kind = self.tables
        return word[ids] + position[: ids.shape[1]] + kind[0]

    def norm(self, name, x):
        return F.layer_norm(x, (WIDTH,), weights[f"{name}.LayerNorm.weight"], weights[f"{name}.LayerNorm.bias"], 1e-12)

    def project(self, name, x):
        adapted = x @ self.learnt[f"{name}.down"] @ self.learnt[f"{name}.up"]
        return x @ self.frozen[name] + weights[f"{name}.bias"] + adapted

    def attend(self, *parts):
        by_head = (part.unflatten(-1, (HEADS, -1)).transpose(1, 2) for part in parts)
        return F.scaled_dot_product_attention(*by_head, self.is_word[:, None, None]).transpose(1, 2).flatten(2)

    def add(self, x, change):
        return x + F.dropout(change, DROPOUT)

    def score(self, x):
        mean = (x * self.is_word[..., None]).sum(1) / self.is_word.sum(1, keepdim=True)
        return mean @ self.learnt["head"] + self.learnt["head.bias"]


class Graph:
    def __init__(self):
        self.nodes = []

    def op(self, kind, *inputs, **attributes):
        self.nodes.append(helper.make_node(kind, inputs, [f"step{len(self.nodes)}"], **attributes))
        return self.nodes[-1].output[0]

    def constant(self, values):
        return self.op("Constant", value_ints=values)

    def learnt(self, name):
        return self.op("Cast", name, to=onnx.TensorProto.FLOAT)

    def embed(self, ids):
        def rows(kind, pick, *which):
            table, *scaling = int8_parts(f"embeddings.{kind}_embeddings.weight")
            return self.op("DequantizeLinear", self.op(pick, table, *which), *scaling)

        first, length = self.constant([0]), self.op("Shape", ids, start=1)
        placed = self.add(rows("word", "Gather", ids), rows("position", "Slice", first, length))
        return self.add(placed, rows("token_type", "Gather", first))

    def norm(self, name, x):
        return self.op("LayerNormalization", x, f"{name}.LayerNorm.weight", f"{name}.LayerNorm.bias", epsilon=1e-12)

    def project(self, name, x):
        plain = self.op("DynamicQuantizeMatMul", x, *int8_parts(matrices[name]), f"{name}.bias", domain="com.microsoft")
        narrowed = self.op("MatMul", x, self.learnt(f"{name}.down"))
        return self.add(plain, self.op("MatMul", narrowed, self.learnt(f"{name}.up")))

    def attend(self, *parts):
        return self.op("MultiHeadAttention", *parts, num_heads=HEADS, domain="com.microsoft")

    def gelu(self, x):
        return self.op("Gelu", x, domain="com.microsoft")

    def add(self, x, change):
        return self.op("Add", x, change)

    def score(self, x):
        mean = self.op("ReduceMean", x, axes=[1], keepdims=0)
        return self.add(self.op("MatMul", mean, self.learnt("head")), self.learnt("head.bias"))


def batches_of(examples):
    """Texts of like length go together, since padding costs as much as words."""
    rows = sorted(((tokenizer.encode(text).ids, label) for text, label in examples), key=lambda row: len(row[0]))
    batches = [rows[start : start + BATCH] for start in range(0, len(rows), BATCH)]
    return random.sample(batches, len(batches))


def loss_of(model, batch):
    ids = nn.utils.rnn.pad_sequence([torch.tensor(ids) for ids, _ in batch], batch_first=True)
    with_ordinary = F.pad(encoder(model, ids), (1, 0))
    return F.cross_entropy(with_ordinary, torch.tensor([label for _, label in batch]), label_smoothing=0.02)


def train(epochs):
    model = Training()
    batches = [batch for examples in epochs for batch in batches_of(examples)]
    head, bias, *adapters = model.learnt.values()
    optimiser = torch.optim.AdamW([{"params": [head, bias]}, {"params": adapters}], fused=True)
    schedule = torch.optim.lr_scheduler.OneCycleLR(
        optimiser, [HEAD_RATE, RATE], len(batches), pct_start=0.06, anneal_strategy="linear", cycle_momentum=False
    )
    total = 0
    for step, batch in enumerate(batches, 1):
        loss = loss_of(model, batch)
        loss.backward()
        nn.utils.clip_grad_norm_(model.learnt.values(), 1)
        optimiser.step()
        schedule.step()
        optimiser.zero_grad()
        total += loss.item()
        if step % 100 == 0:
            print(f"Step {step} of {len(batches)}: loss {total / 100:.3f}", flush=True)
            total = 0
    return model.learnt


def save(learnt):
    steps = Graph()
    steps.nodes.append(helper.make_node("Identity", [encoder(steps, "ids")], ["scores"]))
    graph = helper.make_graph(
        steps.nodes,
        "risk",
        [helper.make_tensor_value_info("ids", onnx.TensorProto.INT64, [1, "tokens"])],
        [helper.make_tensor_value_info("scores", onnx.TensorProto.FLOAT, [1, TOPICS])],
        [numpy_helper.from_array(tensor.detach().half().numpy(), name) for name, tensor in learnt.items()],
    )
    opsets = [helper.make_opsetid("", 17), helper.make_opsetid("com.microsoft", 1)]
    onnx.save(helper.make_model(graph, opset_imports=opsets, ir_version=8), target)


save(train(json.load(sys.stdin)))
