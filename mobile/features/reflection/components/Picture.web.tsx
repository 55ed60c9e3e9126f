import type { ReactElement } from "react";

import type { PictureProps } from "./Picture";

/** The browser's own image, which keeps expo-image out of the first download. */
export function Picture({ uri, label, fit }: PictureProps): ReactElement {
  return (
    <img
      src={uri}
      alt={label}
      style={{ position: "absolute", width: "100%", height: "100%", objectFit: fit }}
    />
  );
}
