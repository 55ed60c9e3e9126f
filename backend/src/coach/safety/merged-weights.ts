import { openAsBlob } from "node:fs";
import { writeFile } from "node:fs/promises";
import { join } from "node:path";

interface Tensors {
  places: Record<string, { shape: number[]; data_offsets: [number, number] }>;
  read(name: string): Promise<Float32Array>;
}

const WORD_TABLE = "embeddings.word_embeddings.weight";
/** Seven bits, since sums of eight-bit products overflow on processors without VNNI. */
const LARGEST = 63;

/** A safetensors file, read a tensor at a time so that a small server can hold it. */
async function openTensors(path: string): Promise<Tensors> {
  const file = await openAsBlob(path);
  const headerEnd = 8 + new DataView(await file.slice(0, 8).arrayBuffer()).getUint32(0, true);
  const places: Tensors["places"] = JSON.parse(await file.slice(8, headerEnd).text());
  const data = file.slice(headerEnd);
  return {
    places,
    read: async (name) =>
      new Float32Array(await data.slice(...places[name]!.data_offsets).arrayBuffer()),
  };
}

/** `matrix` has a row for each output. `down` is inputs by rank, and `up` rank by outputs. */
function addAdapter(
  matrix: Float32Array,
  rows: number,
  down: Float32Array,
  up: Float32Array,
): void {
  const columns = matrix.length / rows;
  const rank = up.length / rows;
  for (let row = 0; row < rows; row++) {
    for (let column = 0; column < columns; column++) {
      let change = 0;
      for (let at = 0; at < rank; at++) change += down[column * rank + at]! * up[at * rows + row]!;
      matrix[row * columns + column]! += change;
    }
  }
}

/** The transpose in whole numbers, and the scale of each row. */
function rounded(matrix: Float32Array, rows: number): { whole: Int8Array; scales: Float32Array } {
  const columns = matrix.length / rows;
  const whole = new Int8Array(matrix.length);
  const scales = Float32Array.from({ length: rows }, (_, row) => {
    const values = matrix.subarray(row * columns, (row + 1) * columns);
    const scale = values.reduce((most, value) => Math.max(most, Math.abs(value)), 0) / LARGEST;
    values.forEach((value, column) => (whole[column * rows + row] = Math.round(value / scale)));
    return scale;
  });
  return { whole, scales };
}

/** Writes a file for each tensor, as the graph from `adapt.py` reads them. */
export async function writeMergedWeights(
  weightsFile: string,
  adaptersFile: string,
  folder: string,
): Promise<void> {
  const [weights, adapters] = [await openTensors(weightsFile), await openTensors(adaptersFile)];
  for (const [name, { shape }] of Object.entries(weights.places)) {
    if (!/\.(?:weight|bias)$/.test(name)) continue;
    const values = await weights.read(name);
    const [down, up] = [name.replace(/weight$/, "down"), name.replace(/weight$/, "up")];
    const isAdapted = down in adapters.places;
    if (isAdapted)
      addAdapter(values, shape[0]!, await adapters.read(down), await adapters.read(up));
    if (isAdapted || name === WORD_TABLE) {
      const { whole, scales } = rounded(values, shape[0]!);
      await writeFile(join(folder, name), whole);
      await writeFile(join(folder, `${name}.scale`), scales);
    } else {
      await writeFile(join(folder, name), values);
    }
  }
}
