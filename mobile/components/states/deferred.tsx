import { type ComponentType, memo, type ReactElement, useEffect, useState } from "react";

import { t } from "@/locales";

import { Skeleton } from "./Skeleton";
import { ErrorCard } from "./StateCard";

export type Deferred<Props> = ComponentType<Props> & { preload: () => Promise<void> };

/**
 * A component in its own chunk. Unlike `React.lazy`, it draws at once when preloaded, and
 * offers a retry when its chunk could not be fetched.
 */
export function deferred<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
  Frame: ComponentType<{ children: ReactElement }> = ({ children }) => children,
): Deferred<Props> {
  let loaded: ComponentType<Props> | undefined;

  async function preload(): Promise<void> {
    loaded ??= await load();
  }

  function Loader(props: Props): ReactElement {
    const [{ Component, failed }, setState] = useState({ Component: loaded, failed: false });
    useEffect(() => {
      if (Component || failed) return;
      preload().then(
        () => setState({ Component: loaded, failed: false }),
        () => setState({ Component: undefined, failed: true }),
      );
    }, [Component, failed]);

    if (Component) return <Component {...props} />;
    return (
      <Frame>
        {failed ? (
          <ErrorCard
            title={t("common.loadFailed.title")}
            body={t("common.loadFailed.body")}
            onRetry={() => setState({ Component: loaded, failed: false })}
          />
        ) : (
          <Skeleton />
        )}
      </Frame>
    );
  }

  // The router draws a route again on every navigation.
  return Object.assign(memo(Loader), { preload });
}
