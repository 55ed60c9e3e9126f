"""Fine-tunes all-mpnet-base-v2 to read risk, through low-rank adapters. train.ts runs it.

Arguments: the model's folder and the two files to write, the adapters and the graph. Standard
input: the epochs as JSON, each a list of [text, label]. The graph reads its weights from the files
that merged-weights.ts writes.
"""

import json
import math
import random
import sys

import onnx
import torch
import torch.nn.functional as F
from onnx import TensorProto, helper, numpy_helper
from safetensors.torch import load_file, save_file
from tokenizers import Tokenizer
from torch import nn

LAYERS, WIDTH, HEADS, TOPICS = 12, 768, 12, 8
PADDING, FIRST_POSITION, MOST_TOKENS, EPSILON = 1, 2, 128, 1e-5
RANK, RATE, HEAD_RATE, BATCH, DROPOUT = 8, 1e-3, 5e-3, 32, 0.1
QUERY_KEY_VALUE = ["attention.attn.q", "attention.attn.k", "attention.attn.v"]
WORDS, POSITIONS = (f"embeddings.{kind}_embeddings.weight" for kind in ("word", "position"))
DISTANCES = "encoder.relative_attention_bias.weight"

folder, adapters_file, graph_file = sys.argv[1:]
torch.manual_seed(0)
random.seed(0)

weights = load_file(f"{folder}/model.safetensors")
tokenizer = Tokenizer.from_file(f"{folder}/tokenizer.json")
tokenizer.no_padding()
tokenizer.enable_truncation(MOST_TOKENS)


def bucket(distance):
    """MPNet tells near tokens apart exactly, and far ones by the logarithm of their distance."""
    far = abs(distance)
    return 16 * (distance > 0) + (far if far < 8 else min(15, 8 + int(2 * math.log2(far / 8))))


BUCKETS = torch.tensor([[bucket(key - query) for key in range(MOST_TOKENS)] for query in range(MOST_TOKENS)])


def encoder(steps, ids):
    """Each topic's log odds. `steps` either computes it or writes it as a graph."""
    x = steps.norm("embeddings", steps.embed(ids))
    for layer in (f"encoder.layer.{index}" for index in range(LAYERS)):
        seen = steps.attend(*(steps.project(f"{layer}.{part}", x) for part in QUERY_KEY_VALUE))
        x = steps.norm(f"{layer}.attention", steps.add(x, steps.project(f"{layer}.attention.attn.o", seen)))
        widened = steps.gelu(steps.project(f"{layer}.intermediate.dense", x))
        x = steps.norm(f"{layer}.output", steps.add(x, steps.project(f"{layer}.output.dense", widened)))
    return steps.score(x)


class Training:
    gelu = staticmethod(F.gelu)

    def __init__(self):
        self.learnt = {"head": torch.randn(WIDTH, TOPICS) * 0.05, "head.bias": torch.full((TOPICS,), -2.5)}
        for name, matrix in sorted(weights.items()):
            if name.startswith("encoder.layer") and matrix.dim() == 2:
                outputs, inputs = matrix.shape
                self.learnt[name.replace("weight", "down")] = torch.randn(inputs, RANK) / inputs**0.5
                self.learnt[name.replace("weight", "up")] = torch.zeros(RANK, outputs)
        for tensor in self.learnt.values():
            tensor.requires_grad_()

    def embed(self, ids):
        length = ids.shape[1]
        self.is_word = ids != PADDING
        by_distance = weights[DISTANCES][BUCKETS[:length, :length]].permute(2, 0, 1)
        self.attention_bias = torch.where(self.is_word[:, None, None], by_distance, -math.inf)
        return weights[WORDS][ids] + weights[POSITIONS][FIRST_POSITION:][:length]

    def norm(self, name, x):
        return F.layer_norm(x, (WIDTH,), weights[f"{name}.LayerNorm.weight"], weights[f"{name}.LayerNorm.bias"], EPSILON)

    def project(self, name, x):
        adapted = x @ self.learnt[f"{name}.down"] @ self.learnt[f"{name}.up"]
        return F.linear(x, weights[f"{name}.weight"], weights[f"{name}.bias"]) + adapted

    def attend(self, *parts):
        by_head = (part.unflatten(-1, (HEADS, -1)).transpose(1, 2) for part in parts)
        return F.scaled_dot_product_attention(*by_head, self.attention_bias).transpose(1, 2).flatten(2)

    def add(self, x, change):
        return x + F.dropout(change, DROPOUT)

    def score(self, x):
        mean = (x * self.is_word[..., None]).sum(1) / self.is_word.sum(1, keepdim=True)
        return mean @ self.learnt["head"] + self.learnt["head.bias"]


class Graph:
    def __init__(self, learnt):
        self.nodes = []
        self.tensors = [numpy_helper.from_array(learnt[name].numpy(), name) for name in ("head", "head.bias")]

    def op(self, kind, *inputs, **attributes):
        self.nodes.append(helper.make_node(kind, inputs, [f"step{len(self.nodes)}"], **attributes))
        return self.nodes[-1].output[0]

    def constant(self, values):
        return self.op("Constant", value=numpy_helper.from_array(torch.as_tensor(values).numpy()))

    def file(self, name, dims=None, kind=TensorProto.FLOAT):
        tensor = TensorProto(name=name, data_type=kind, dims=dims or weights[name].shape, data_location="EXTERNAL")
        tensor.external_data.add(key="location", value=name)
        self.tensors.append(tensor)
        return name

    def rounded(self, name):
        rows, columns = weights[name].shape
        return self.file(name, [columns, rows], TensorProto.INT8), self.file(f"{name}.scale", [rows])

    def embed(self, ids):
        def cut(tensor, axis):
            return self.op("Slice", tensor, self.constant([0]), self.op("Shape", ids, start=1), self.constant([axis]))

        by_distance = self.op("Gather", self.file(DISTANCES), self.constant(BUCKETS[None].int()))
        self.attention_bias = cut(cut(self.op("Transpose", by_distance, perm=[0, 3, 1, 2]), 2), 3)
        table, scales = self.rounded(WORDS)
        whole = self.op("Cast", self.op("Gather", table, ids, axis=1), to=TensorProto.FLOAT)
        words = self.op("Transpose", self.op("Mul", whole, self.op("Gather", scales, ids)), perm=[1, 2, 0])
        positions = self.op("Gather", self.file(POSITIONS), self.constant(torch.arange(MOST_TOKENS) + FIRST_POSITION))
        return self.add(words, cut(positions, 0))

    def norm(self, name, x):
        parts = (self.file(f"{name}.LayerNorm.{part}") for part in ("weight", "bias"))
        return self.op("LayerNormalization", x, *parts, epsilon=EPSILON)

    def project(self, name, x):
        # Each token is rounded on its own scale, or the few with huge values would flatten the rest.
        reach = self.op("ReduceMax", self.op("Abs", x), axes=[-1])
        matrix = self.rounded(f"{name}.weight")
        product = self.op("DynamicQuantizeMatMul", self.op("Div", x, reach), *matrix, domain="com.microsoft")
        return self.add(self.op("Mul", product, reach), self.file(f"{name}.bias"))

    def attend(self, *parts):
        return self.op("MultiHeadAttention", *parts, "", "", self.attention_bias, num_heads=HEADS, domain="com.microsoft")

    def gelu(self, x):
        return self.op("Gelu", x, domain="com.microsoft")

    def add(self, x, change):
        return self.op("Add", x, change)

    def score(self, x):
        mean = self.op("ReduceMean", x, axes=[1], keepdims=0)
        return self.add(self.op("MatMul", mean, "head"), "head.bias")


def batches_of(examples):
    """Texts of like length go together, since padding costs as much as words."""
    rows = sorted(((tokenizer.encode(text).ids, label) for text, label in examples), key=lambda row: len(row[0]))
    batches = [rows[start : start + BATCH] for start in range(0, len(rows), BATCH)]
    return random.sample(batches, len(batches))


def loss_of(model, batch):
    ids = nn.utils.rnn.pad_sequence([torch.tensor(ids) for ids, _ in batch], True, PADDING)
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
    return {name: tensor.detach() for name, tensor in model.learnt.items()}


def save(learnt):
    save_file({name: tensor for name, tensor in learnt.items() if name.startswith("encoder")}, adapters_file)
    steps = Graph(learnt)
    steps.nodes.append(helper.make_node("Identity", [encoder(steps, "ids")], ["scores"]))
    graph = helper.make_graph(
        steps.nodes,
        "risk",
        [helper.make_tensor_value_info("ids", TensorProto.INT64, [1, "tokens"])],
        [helper.make_tensor_value_info("scores", TensorProto.FLOAT, [1, TOPICS])],
        steps.tensors,
    )
    opsets = [helper.make_opsetid("", 17), helper.make_opsetid("com.microsoft", 1)]
    onnx.save(helper.make_model(graph, opset_imports=opsets, ir_version=8), graph_file)


save(train(json.load(sys.stdin)))
