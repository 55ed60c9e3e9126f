import { type Day, dayAt } from "@habit-coach/core/day";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Column } from "@/components/ui/Flex";
import { Words } from "@/components/ui/Words";
import { corner, gap, palette } from "@/constants/theme";
import { t } from "@/locales";

import type { Exchange } from "../conversation";
import type { Send } from "../send";
import { AiNotice } from "./AiNotice";
import { AwaitedReply } from "./AwaitedReply";
import { Reply } from "./Reply";

interface ExchangeViewProps extends Omit<Exchange, "id"> {
  today: Day;
  latest: boolean;
  send: Send;
}

export const ExchangeView = memo(function ExchangeView({
  at,
  question,
  reply,
  notice,
  ...rest
}: ExchangeViewProps): ReactElement {
  return (
    <Column gap="md">
      {notice && <AiNotice day={question?.date ?? dayAt(new Date(at))} today={rest.today} />}
      {question && (
        <View role="article" aria-label={t("coach.you")} style={styles.question}>
          <Words selectable>{question.text}</Words>
        </View>
      )}
      {reply ? (
        <Reply message={reply} {...rest} />
      ) : (
        question && <AwaitedReply question={question} />
      )}
    </Column>
  );
});

const styles = StyleSheet.create({
  question: {
    alignSelf: "flex-end",
    maxWidth: "86%",
    paddingHorizontal: gap.md,
    paddingVertical: 11,
    borderRadius: corner.lg,
    borderBottomRightRadius: gap.xs,
    backgroundColor: palette.track,
  },
});
