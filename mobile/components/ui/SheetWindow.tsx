import { createContext, type ReactElement, type ReactNode, use, useLayoutEffect } from "react";
import { BackHandler, Modal } from "react-native";
import { create } from "zustand";

import { KeyboardRoom } from "./KeyboardRoom";
import { Veil } from "./Veil";

/** The ids of the open windows, topmost last. */
export const useOpenWindows = create<{ ids: string[] }>(() => ({ ids: [] }));

/**
 * A modal draws over everything, so the app lock covers it from inside. Closing it instead would
 * freeze iOS, which closes only a picker that is open above it and leaves the modal empty.
 */
export const WindowCover = createContext<{ covered: boolean; lock?: ReactNode }>({
  covered: false,
});

interface SheetWindowProps {
  id: string;
  label: string;
  onClose: () => void;
  children: ReactNode;
}

export function SheetWindow({ id, label, onClose, children }: SheetWindowProps): ReactElement {
  const { covered, lock } = use(WindowCover);
  const topmost = useOpenWindows(({ ids }) => ids.at(-1) === id);

  useLayoutEffect(() => {
    useOpenWindows.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useOpenWindows.setState(({ ids }) => ({ ids: ids.filter((one) => one !== id) }));
  }, [id]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={covered ? undefined : label}
      onRequestClose={covered ? () => BackHandler.exitApp() : onClose}
    >
      <Veil hidden={covered}>
        <KeyboardRoom>{children}</KeyboardRoom>
      </Veil>
      {topmost && lock}
    </Modal>
  );
}
