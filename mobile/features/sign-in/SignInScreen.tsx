import type { ReactElement } from "react";

import { Card } from "@/components/ui/Card";
import { NoticeHost } from "@/components/ui/notice";
import { Page } from "@/components/ui/Page";
import { Words } from "@/components/ui/Words";
import { useSession } from "@/lib/session/session";
import { t } from "@/locales";

import { HelpLink } from "./components/HelpLink";
import { SignInOptions } from "./components/SignInOptions";
import { Welcome } from "./components/Welcome";

export function SignInScreen(): ReactElement {
  const { notice } = useSession();
  return (
    <Page>
      <Welcome />
      {notice && (
        <Card role="alert">
          <Words kind="small">{t(`signIn.notice.${notice}`)}</Words>
        </Card>
      )}
      <SignInOptions />
      <HelpLink />
      <NoticeHost />
    </Page>
  );
}
