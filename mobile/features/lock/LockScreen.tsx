import ScanFace from "lucide-react-native/icons/scan-face";
import { type ReactElement, useEffect } from "react";
import { BackHandler, Keyboard, Platform } from "react-native";

import { Centred } from "@/components/states/Centred";
import { StateCard } from "@/components/states/StateCard";
import { Button } from "@/components/ui/Button";
import { FieldError } from "@/components/ui/FieldError";
import { deviceLock } from "@/lib/device/lock";
import { t } from "@/locales";

interface LockScreenProps {
  refused: boolean;
  onAsk: () => void;
}

export function LockScreen({ refused, onAsk }: LockScreenProps): ReactElement {
  useEffect(() => {
    // The keyboard's suggestions give away what was being typed.
    Keyboard.dismiss();
    if (Platform.OS !== "android") return;
    const back = BackHandler.addEventListener("hardwareBackPress", () => {
      BackHandler.exitApp();
      return true;
    });
    return () => back.remove();
  }, []);

  return (
    <Centred>
      <StateCard
        icon={ScanFace}
        title={t("lock.title")}
        body={t(deviceLock.simulated ? "lock.simulated" : "lock.body")}
      >
        <FieldError message={refused ? t("lock.refused") : null} />
        <Button label={t("lock.unlock")} onPress={onAsk} />
      </StateCard>
    </Centred>
  );
}
