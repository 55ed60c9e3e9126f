import { format } from "prettier";
import { expect, test } from "vitest";

import { describeApi } from "./openapi";

test("docs/openapi.json is current (npm run openapi rewrites it)", async () => {
  const document = await format(JSON.stringify(await describeApi()), {
    parser: "json",
    printWidth: 100,
  });
  await expect(document).toMatchFileSnapshot("../../docs/openapi.json");
});
