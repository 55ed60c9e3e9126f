import { DMSans_400Regular } from "@expo-google-fonts/dm-sans/400Regular";
import { DMSans_500Medium } from "@expo-google-fonts/dm-sans/500Medium";
import { DMSans_700Bold } from "@expo-google-fonts/dm-sans/700Bold";
import { Syne_700Bold } from "@expo-google-fonts/syne/700Bold";

export const typeface = {
  display: "Syne-Bold",
  regular: "DMSans-Regular",
  medium: "DMSans-Medium",
  bold: "DMSans-Bold",
} as const;

export const fontFiles = {
  [typeface.display]: Syne_700Bold,
  [typeface.regular]: DMSans_400Regular,
  [typeface.medium]: DMSans_500Medium,
  [typeface.bold]: DMSans_700Bold,
};
