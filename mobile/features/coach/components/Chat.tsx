import type { PlaybookId } from "@habit-coach/core/coaching";
import { useLocalSearchParams, useNavigation } from "expo-router";
import ArrowDown from "lucide-react-native/icons/arrow-down";
import { type ReactElement, useCallback, useEffect, useRef, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Column } from "@/components/ui/Flex";
import { noticeFailure } from "@/components/ui/notice";
import { RoundButton } from "@/components/ui/RoundButton";
import { gap, palette } from "@/constants/theme";
import { aiQueue } from "@/lib/ai/queue";
import { useRecord, useRecords } from "@/lib/store/records";
import { useToday } from "@/lib/time/today";
import { t } from "@/locales";

import { playbookLeftAt, sendMessage } from "../actions";
import { exchangesOf, guidanceOf } from "../conversation";
import { useAnnouncedReplies } from "../hooks/useAnnouncedReplies";
import { useChatScroll } from "../hooks/useChatScroll";
import { useSitting } from "../hooks/useSitting";
import type { Send } from "../send";
import { AboutEntry } from "./AboutEntry";
import { AiNotice } from "./AiNotice";
import { Composer } from "./Composer";
import { ExchangeView } from "./ExchangeView";
import { GuidesSheet } from "./GuidesSheet";
import { Opening } from "./Opening";
import { UnderWay } from "./UnderWay";

// Only the latest exchanges are drawn, so years of talk open as fast as a day's.
const FIRST_PAGE = 3;
const PAGE = 20;

export function Chat(): ReactElement {
  const today = useToday();
  const exchanges = exchangesOf(useRecords("CoachMessage"));
  const { fresh, arrivedAt, safety } = useSitting(exchanges, today);
  const { underWay } = guidanceOf(exchanges, aiQueue.use(), playbookLeftAt.use());
  const { about } = useLocalSearchParams<{ about?: string }>();
  const entry = useRecord("Reflection", about ?? "");
  const [guidesOpen, setGuidesOpen] = useState(false);
  const [hidden, setHidden] = useState(Math.max(0, exchanges.length - FIRST_PAGE));
  const { attach, listProps, onLastLayout, away, follow, keepPlace } = useChatScroll();
  const navigation = useNavigation<{ setParams: (params: { about: undefined }) => void }>();
  useAnnouncedReplies(exchanges.at(-1)?.reply);

  const say = useCallback(
    async (text: string, playbook?: PlaybookId): Promise<void> => {
      await sendMessage(text, playbook);
      if (about) navigation.setParams({ about: undefined });
      follow();
    },
    [about, navigation, follow],
  );
  // A suggestion stays on show until its message is stored, and a second tap must not repeat it.
  const storing = useRef(false);
  const send: Send = useCallback(
    (...message) => {
      if (storing.current) return;
      storing.current = true;
      noticeFailure(say(...message).finally(() => (storing.current = false)));
    },
    [say],
  );

  const opens = fresh || entry !== undefined;
  useEffect(follow, [follow, opens, about]);

  // A clear, here or elsewhere, leaves fewer exchanges than were hidden.
  const mostHidden = Math.max(0, exchanges.length - FIRST_PAGE);
  if (hidden > mostHidden) setHidden(mostHidden);

  const items = exchanges.slice(hidden).map(({ id, ...exchange }, index, { length }) => ({
    id,
    node: <ExchangeView {...exchange} today={today} latest={index === length - 1} send={send} />,
  }));
  if (opens) {
    const opening = { today, safety, arrivedAt, send, first: exchanges.length === 0 };
    const node = (
      <Column gap="md">
        {fresh && <AiNotice day={today} today={today} />}
        {entry && safety !== "crisis" ? (
          <AboutEntry entry={entry} today={today} send={send} />
        ) : (
          <Opening {...opening} />
        )}
      </Column>
    );
    items.push({ id: "opening", node });
  }

  return (
    <>
      <View style={styles.fill}>
        <ScrollView
          ref={attach}
          {...listProps}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="interactive"
        >
          {hidden > 0 && (
            <Button
              kind="link"
              label={t("coach.earlier")}
              onPress={() => {
                keepPlace();
                setHidden(Math.max(0, hidden - PAGE));
              }}
            />
          )}
          {items.map(({ id, node }, index) => (
            <View
              key={id}
              style={styles.item}
              onLayout={(event) => index === items.length - 1 && onLastLayout(event)}
            >
              {node}
            </View>
          ))}
        </ScrollView>
        {away && (
          <RoundButton
            icon={ArrowDown}
            label={t("coach.latest")}
            onPress={follow}
            style={styles.down}
          />
        )}
      </View>
      <Column style={styles.footer}>
        {underWay && !fresh && (
          <UnderWay
            playbook={underWay}
            onLeave={() => noticeFailure(playbookLeftAt.set(exchanges.at(-1)!.id))}
          />
        )}
        <Composer onSend={say} onGuides={() => setGuidesOpen(true)} />
      </Column>
      {guidesOpen && <GuidesSheet send={send} onClose={() => setGuidesOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  item: { paddingHorizontal: gap.md, paddingVertical: 12 },
  down: { position: "absolute", bottom: gap.sm, alignSelf: "center", borderColor: palette.outline },
  footer: { paddingHorizontal: gap.md, paddingVertical: gap.sm },
});
