import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";
import { fileURLToPath } from "node:url";

import kotlin from "@ast-grep/lang-kotlin";
import swift from "@ast-grep/lang-swift";
import { parse, registerDynamicLanguage, type SgNode } from "@ast-grep/napi";
import { expect, test } from "vitest";

// This checks syntax only: types and API calls need the platforms' compilers.
registerDynamicLanguage({ kotlin, swift });

const root = fileURLToPath(new URL("..", import.meta.url));
const files = execFileSync("git", ["ls-files", "-z", "*.kt", "*.swift"], {
  cwd: root,
  encoding: "utf8",
})
  .split("\0")
  .filter(Boolean);

/** The parser recovers by marking an error, or by supplying a missing token of no width. */
function brokenLines(node: SgNode): number[] {
  const { start, end } = node.range();
  if (node.kind() === "ERROR" || start.index === end.index) return [start.line + 1];
  return node.children().flatMap(brokenLines);
}

function check(file: string, source: string): number[] {
  return brokenLines(parse(file.endsWith(".kt") ? "kotlin" : "swift", source).root());
}

test("finds the native sources", () => {
  expect(files).toContainEqual(expect.stringMatching(/AppBlockerModule\.kt$/));
});

test.each(files)("%s parses", (file) => {
  expect(check(file, readFileSync(root + file, "utf8"))).toEqual([]);
});

test.each([
  ["sample.kt", "fun one() {\n  println(1)\n}\n"],
  ["sample.swift", "func one() {\n  print(1)\n}\n"],
])("%s fails once it is broken", (file, source) => {
  expect(check(file, source)).toEqual([]);
  expect(check(file, source.replace("}", ""))).not.toEqual([]);
  expect(check(file, source.replace("1)", "1"))).not.toEqual([]);
});
