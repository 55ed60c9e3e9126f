import type { WeeklyRecap } from "@habit-coach/core/schemas/records";
import { setAudioModeAsync, useAudioPlayer, useAudioPlayerStatus } from "expo-audio";
import { useIsFocused } from "expo-router";
import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import { type ReactElement, useEffect, useState } from "react";
import { ActivityIndicator } from "react-native";

import { Column, Row } from "@/components/ui/Flex";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { RoundButton } from "@/components/ui/RoundButton";
import { Words } from "@/components/ui/Words";
import { palette, size } from "@/constants/theme";
import { t } from "@/locales";

import { useRecapAudio } from "../hooks/useRecapAudio";

const END_MARGIN_SECONDS = 0.2;

function clock(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
}

function Playback({ uri }: { uri: string }): ReactElement {
  const player = useAudioPlayer(uri);
  const focused = useIsFocused();
  // The audio can take minutes, and a diary must not start speaking behind another screen.
  const [arrivedInView] = useState(focused);
  const { playing, currentTime, duration } = useAudioPlayerStatus(player);
  const [elapsed, length] = [Math.round(currentTime || 0), Math.round(duration || 0)];

  useEffect(() => {
    // Someone who taps Listen expects sound, whatever the ring switch says.
    // Not mixing pauses their music, and makes iOS leave the quiet mode that dictation sets.
    void setAudioModeAsync({ playsInSilentMode: true, interruptionMode: "doNotMix" });
    if (arrivedInView) player.play();
  }, [player, arrivedInView]);

  useEffect(() => {
    if (!focused) player.pause();
  }, [player, focused]);

  async function play(fromStart: boolean): Promise<void> {
    if (fromStart) await player.seekTo(0);
    player.play();
  }

  const ended = currentTime >= duration - END_MARGIN_SECONDS;
  return (
    <Row style={{ gap: 12 }}>
      <RoundButton
        kind="main"
        icon={playing ? Pause : Play}
        label={t(playing ? "recap.audio.pause" : "recap.audio.play")}
        onPress={() => (playing ? player.pause() : void play(ended))}
      />
      <Column grow gap="xs">
        <ProgressBar value={elapsed} max={length || 1} label={t("recap.audio.progress")} />
        <Words kind="caption" tone="soft">
          {clock(elapsed)} / {clock(length)}
        </Words>
      </Column>
      <RoundButton
        kind="bare"
        icon={RotateCcw}
        label={t("recap.audio.restart")}
        onPress={() => void play(true)}
      />
    </Row>
  );
}

export function RecapPlayer({ recap }: { recap: WeeklyRecap }): ReactElement {
  const { audio, load } = useRecapAudio(recap);
  if (audio.status === "ready") return <Playback uri={audio.uri} />;
  return (
    <Row style={{ gap: 12 }}>
      {audio.status === "loading" ? (
        <ActivityIndicator
          aria-hidden
          color={palette.insightText}
          style={{ width: size.target, height: size.target }}
        />
      ) : (
        <RoundButton kind="main" icon={Play} label={t("recap.audio.listen")} onPress={load} />
      )}
      <Words role="status" kind="label" tone="soft" style={{ flex: 1 }}>
        {t(`recap.audio.${audio.status}`)}
      </Words>
    </Row>
  );
}
