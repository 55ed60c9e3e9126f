import { name } from "@habit-coach/core/schemas/fields";

import { ApiError } from "../../errors";
import type { IdentityProvider } from "./provider";

const LONGEST_NAME = 60;
const nameSchema = name(LONGEST_NAME).regex(/^\P{Cc}*$/u);

/** Local mode's sign-in: a name, however it is spaced or capitalised, is an account. */
export const localProvider: IdentityProvider = {
  async verify({ idToken }) {
    const subject = idToken.normalize("NFC").replace(/\s+/g, " ").toLowerCase();
    if (nameSchema.safeParse(subject).success) return { subject };
    throw new ApiError(
      400,
      "invalid_request",
      `idToken: Use a name of up to ${LONGEST_NAME} characters.`,
    );
  },
};
