// Redraws the pictures in mobile/assets. Run it with `npx tsx scripts/draw-icons.ts`.
import { fileURLToPath } from "node:url";

import sharp from "sharp";

import { palette } from "../mobile/constants/theme";

interface Icon {
  name: string;
  pixels: number;
  /** In hundredths of the side. */
  radius: number;
  colour: string;
  ground?: string;
}

const ICONS: Icon[] = [
  { name: "icon", pixels: 1024, radius: 28, colour: palette.action, ground: palette.ground },
  { name: "favicon", pixels: 48, radius: 32, colour: palette.action, ground: palette.ground },
  // Android's launchers crop this one to its middle.
  { name: "ring", pixels: 1024, radius: 19, colour: palette.action },
  { name: "notification", pixels: 96, radius: 36, colour: palette.text },
];

for (const { name, pixels, radius, colour, ground } of ICONS) {
  const ring = `<circle cx="50" cy="50" r="${radius}" fill="none" stroke-width="${radius * 0.4}"`;
  const picture = sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 100 100" stroke="${colour}">
        ${ring} opacity="0.25"/>
        ${ring} stroke-linecap="round" stroke-dasharray="${radius * 4.9} 999" transform="rotate(-90 50 50)"/>
      </svg>`,
    ),
  );
  // The App Store refuses an icon that has transparency.
  if (ground) picture.flatten({ background: ground });
  await picture
    .png({ compressionLevel: 9 })
    .toFile(fileURLToPath(new URL(`../mobile/assets/${name}.png`, import.meta.url)));
}
