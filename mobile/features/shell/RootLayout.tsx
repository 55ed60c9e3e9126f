import { useFonts } from "expo-font";
import { DarkTheme, Stack, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";

import { Centred } from "@/components/states/Centred";
import { ErrorCard } from "@/components/states/StateCard";
import { fontFiles } from "@/constants/fonts";
import { palette } from "@/constants/theme";
import { onSessionEnd, restoreSession, useSession } from "@/lib/session/session";
import { t } from "@/locales";

import { AppProviders } from "./AppProviders";
import { beforeSessionEnds } from "./followers";

onSessionEnd(beforeSessionEnds);

// Not in an effect: storage is read while the router starts.
void restoreSession();

const theme = { ...DarkTheme, colors: { ...DarkTheme.colors, background: palette.ground } };

function Routes(): ReactElement | null {
  const { status } = useSession();
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  if (status === "loading" || !(fontsLoaded || fontError)) return null;
  if (status === "unreadable") {
    return (
      <Centred>
        <ErrorCard
          title={t("common.unreadable.title")}
          body={t("common.unreadable.body")}
          onRetry={() => void restoreSession()}
        />
      </Centred>
    );
  }
  return (
    <Stack screenOptions={{ headerShown: false, animation: "fade" }}>
      <Stack.Protected guard={status !== "signed-out"}>
        <Stack.Screen name="(app)" />
      </Stack.Protected>
      <Stack.Protected guard={status === "signed-out"}>
        <Stack.Screen name="(auth)/sign-in" />
      </Stack.Protected>
    </Stack>
  );
}

export function RootLayout(): ReactElement {
  return (
    <AppProviders>
      <ThemeProvider value={theme}>
        <StatusBar style="light" />
        <Routes />
      </ThemeProvider>
    </AppProviders>
  );
}
