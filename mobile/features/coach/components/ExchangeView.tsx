import { type Day, dayAt } from "@habit-coach/core/day";
import { memo, type ReactElement } from "react";

import { Column } from "@/components/ui/Flex";

import type { Exchange } from "../conversation";
import type { Send } from "../send";
import { AiNotice } from "./AiNotice";
import { AwaitedReply } from "./AwaitedReply";
import { Question } from "./Question";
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
      {question && <Question text={question.text} />}
      {reply ? (
        <Reply message={reply} {...rest} />
      ) : (
        question && <AwaitedReply question={question} />
      )}
    </Column>
  );
});
