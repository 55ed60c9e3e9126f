import { GoogleSigninButton } from "@react-native-google-signin/google-signin";
import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from "expo-apple-authentication";
import type { ReactElement } from "react";
import { ActivityIndicator, Platform, StyleSheet } from "react-native";

import { Column } from "@/components/ui/Flex";
import { corner, palette, size } from "@/constants/theme";
import { proveWithApple } from "@/lib/device/identity/apple";
import { proveWithGoogle } from "@/lib/device/identity/google";
import { t } from "@/locales";

import { useSignIn } from "../hooks/useSignIn";
import { FailureCard } from "./FailureCard";

/** Each provider's own button, as their guidelines ask. */
export function ProviderSignIn(): ReactElement {
  const { running, failure, attempt } = useSignIn();
  if (running) {
    return (
      <ActivityIndicator
        aria-label={t("common.loading")}
        color={palette.action}
        style={styles.button}
      />
    );
  }
  return (
    <Column>
      {failure && <FailureCard {...failure} />}
      {Platform.OS === "ios" && (
        <AppleAuthenticationButton
          buttonType={AppleAuthenticationButtonType.CONTINUE}
          buttonStyle={AppleAuthenticationButtonStyle.WHITE}
          cornerRadius={corner.md}
          style={styles.button}
          onPress={() => attempt("apple", proveWithApple)}
        />
      )}
      <GoogleSigninButton
        size={GoogleSigninButton.Size.Wide}
        color="light"
        style={styles.button}
        onPress={() => attempt("google", proveWithGoogle)}
      />
    </Column>
  );
}

const styles = StyleSheet.create({ button: { width: "100%", height: size.button } });
