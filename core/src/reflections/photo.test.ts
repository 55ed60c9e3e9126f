import fc from "fast-check";
import { expect, test } from "vitest";

import { SEEDED } from "../../test/nights";
import { keptSize } from "./photo";

test("4000×3000 becomes 1600×1200, either way up", () => {
  expect(keptSize({ width: 4000, height: 3000 })).toEqual({ width: 1600, height: 1200 });
  expect(keptSize({ width: 3000, height: 4000 })).toEqual({ width: 1200, height: 1600 });
});

test("a photo keeps its shape, is never enlarged and never vanishes", () => {
  const edge = fc.integer({ min: 1, max: 20_000 });
  fc.assert(
    fc.property(edge, edge, (a, b) => {
      const [width, height] = [Math.max(a, b), Math.min(a, b)];
      const kept = keptSize({ width, height });
      expect(kept.width).toBe(Math.min(width, 1600));
      expect(kept.height).toBeGreaterThanOrEqual(1);
      expect(Math.abs(kept.height - (kept.width * height) / width)).toBeLessThanOrEqual(1);
    }),
    SEEDED,
  );
});
