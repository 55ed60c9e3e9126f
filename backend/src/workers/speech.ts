import { constants, setPriority } from "node:os";

import { AutoTokenizer, StyleTextToSpeech2Model } from "@huggingface/transformers";
import { KokoroTTS } from "kokoro-js";
import { createMp3Encoder } from "wasm-media-encoders";

import { withModelFiles } from "../model-files";
import { speakablePieces } from "../services/speech/pieces";
import type { SpeechAnswer } from "../services/speech/voice";

const MODEL = "onnx-community/Kokoro-82M-v1.0-ONNX";
const VOICE = "bf_emma";
const SAMPLE_RATE = 24_000;

const [folder] = process.argv.slice(2);
let loaded: KokoroTTS | undefined;

function load(): Promise<KokoroTTS> {
  return withModelFiles(MODEL, folder, async (location) => {
    const tokenizer = await AutoTokenizer.from_pretrained(MODEL, location);
    const model = await StyleTextToSpeech2Model.from_pretrained(MODEL, {
      ...location,
      dtype: "q8",
      // One core, so that requests keep the others.
      session_options: { intraOpNumThreads: 1, interOpNumThreads: 1 },
    });
    return new KokoroTTS(model, tokenizer);
  });
}

async function speak(kokoro: KokoroTTS, text: string): Promise<Buffer> {
  const encoder = await createMp3Encoder();
  encoder.configure({ sampleRate: SAMPLE_RATE, channels: 1, bitrate: 48 });
  // The encoder reuses its output buffer, so each part is copied.
  const parts: Buffer[] = [];
  for (const piece of speakablePieces(text)) {
    const { audio } = await kokoro.generate(piece, { voice: VOICE });
    parts.push(Buffer.from(encoder.encode([audio])));
  }
  return Buffer.concat([...parts, encoder.finalize()]);
}

async function answer(text: string): Promise<SpeechAnswer> {
  try {
    loaded ??= await load();
    return { audio: await speak(loaded, text) };
  } catch (error) {
    // The failure is logged, and only one from loading is sure not to quote the text.
    return {
      failure: loaded ? "The voice failed while speaking." : `${MODEL} did not load: ${error}`,
    };
  }
}

setPriority(constants.priority.PRIORITY_LOW);
process.on("message", async (text: string) => process.send?.(await answer(text)));
process.on("disconnect", () => process.exit());
