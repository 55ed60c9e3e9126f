import ImageOff from "lucide-react-native/icons/image-off";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Words } from "@/components/ui/Words";
import { corner, gap, palette, size } from "@/constants/theme";
import { t } from "@/locales";

import { usePhoto } from "../hooks/usePhoto";
import { Picture } from "./Picture";

interface EntryPhotoProps {
  photoPath: string;
  /** Crops it to a square of this width. */
  thumbnail?: number;
}

export function EntryPhoto({ photoPath, thumbnail }: EntryPhotoProps): ReactElement {
  const photo = usePhoto(photoPath);
  const missing = photo === "elsewhere" || photo === "unreachable";
  const shape = thumbnail
    ? { width: thumbnail, height: thumbnail, borderRadius: corner.sm }
    : missing
      ? styles.missing
      : styles.whole;
  return (
    <View style={[styles.frame, shape]}>
      {typeof photo === "object" && (
        <Picture
          uri={photo.uri}
          label={t("reflection.photo.title")}
          fit={thumbnail ? "cover" : "contain"}
        />
      )}
      {missing && <ImageOff size={size.icon} color={palette.muted} />}
      {missing && !thumbnail && (
        <Words kind="small" tone="soft" centred>
          {t(`reflection.photo.${photo}`)}
        </Words>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: corner.md,
    backgroundColor: palette.surface,
  },
  whole: { width: "100%", aspectRatio: 4 / 3 },
  missing: { padding: gap.md, gap: gap.sm },
});
