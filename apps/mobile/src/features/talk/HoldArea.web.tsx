import { useIsFocused } from "@react-navigation/native";
import { type PointerEvent, useEffect } from "react";
import { useAccount } from "@/client";
import type { HoldAreaProps } from "./HoldArea";

const isForTyping = ({ target }: KeyboardEvent) =>
  target instanceof Element && target.closest("input, textarea, select, [aria-modal]") !== null;

export function HoldArea({ label, disabled, children }: HoldAreaProps) {
  const { button } = useAccount().talk;
  const focused = useIsFocused();

  useEffect(() => {
    const listening = new AbortController();
    window.addEventListener("blur", button.interrupt, { signal: listening.signal });
    return () => {
      listening.abort();
      button.interrupt();
    };
  }, [button]);

  useEffect(() => {
    if (!focused) return;
    function onSpace(event: KeyboardEvent) {
      if (event.code !== "Space") return;
      if (event.type === "keyup") button.release("space");
      if (isForTyping(event)) return;
      // Otherwise it would also scroll, or press whichever control has the focus.
      event.preventDefault();
      event.stopPropagation();
      if (event.type === "keydown" && !event.repeat) button.press("space");
    }
    const listening = new AbortController();
    window.addEventListener("keydown", onSpace, { capture: true, signal: listening.signal });
    window.addEventListener("keyup", onSpace, { capture: true, signal: listening.signal });
    return () => {
      listening.abort();
      button.release("space");
    };
  }, [button, focused]);

  const lift = ({ pointerId }: PointerEvent) => button.release(`pointer ${pointerId}`);

  return (
    <button
      type="button"
      aria-label={label}
      aria-disabled={disabled}
      style={plain}
      onPointerDown={(event) => {
        if (event.button !== 0) return;
        event.currentTarget.setPointerCapture(event.pointerId);
        button.press(`pointer ${event.pointerId}`);
      }}
      onPointerUp={lift}
      onPointerCancel={lift}
      onLostPointerCapture={lift}
      // A text field keeps the focus, or the keyboard would close and the button slide from under the thumb.
      onMouseDown={(event) => event.preventDefault()}
      onContextMenu={(event) => event.preventDefault()}
      // A click with no pointer behind it comes from Enter or a screen reader, which cannot hold.
      onClick={({ detail }) => detail === 0 && button.toggle()}
    >
      {children}
    </button>
  );
}

const plain = {
  padding: 0,
  border: 0,
  borderRadius: "50%",
  background: "none",
  cursor: "pointer",
  touchAction: "none",
  userSelect: "none",
  WebkitUserSelect: "none",
  WebkitTapHighlightColor: "transparent",
} as const;
