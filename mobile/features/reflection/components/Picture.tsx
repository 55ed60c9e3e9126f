import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

export interface PictureProps {
  uri: string;
  label: string;
  fit: "cover" | "contain";
}

/** Fills its parent. Never cached on disk, where a copy would outlive a deleted entry. */
export function Picture({ uri, label, fit }: PictureProps): ReactElement {
  return (
    <Image
      source={{ uri }}
      alt={label}
      contentFit={fit}
      cachePolicy="memory"
      style={StyleSheet.absoluteFill}
    />
  );
}
