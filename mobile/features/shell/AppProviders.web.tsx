import type { PropsWithChildren, ReactElement } from "react";
import { View } from "react-native";

import { size } from "@/constants/theme";

/** In a browser the app sits in a phone-width column. */
export function AppProviders({ children }: PropsWithChildren): ReactElement {
  return (
    <View style={{ flex: 1, width: "100%", maxWidth: size.column, alignSelf: "center" }}>
      {children}
    </View>
  );
}
