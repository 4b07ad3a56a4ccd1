import { createContext, useCallback, useContext, useEffect, useRef } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';

const RevealContext = createContext(null);

// An error stands under its field, which has to be seen too.
const FIELD_HEIGHT = 80;

// A form's errors appear one after another, and it moves the focus as they do.
const GATHERING_MS = 50;

const spanOf = view =>
  new Promise(resolve => {
    view.measureInWindow((x, top, width, height) => resolve({ top, bottom: top + height }));
  });

const scrollToFirst = async (scroll, start, errors) => {
  const [frame, content, ...spans] = await Promise.all([scroll, start, ...errors].map(spanOf));
  const [first] = spans.sort((a, b) => a.top - b.top);
  const bottom = Math.min(frame.bottom, Keyboard.metrics?.()?.screenY ?? Infinity);
  if (first.top - FIELD_HEIGHT >= frame.top && first.bottom <= bottom) return;
  const roomAbove = Math.max(0, (bottom - frame.top - (first.bottom - first.top)) * 0.75);
  scroll.scrollTo({ y: Math.max(0, first.top - content.top - roomAbove) });
};

/** A scroll view that brings the first of its errors into view. `as` is the kind to use. */
const FormScrollView = ({ as: Scroller = ScrollView, scrollRef, children, ...props }) => {
  const ownRef = useRef(null);
  const scroll = scrollRef ?? ownRef;
  const start = useRef(null);
  const fresh = useRef([]);

  const reveal = useCallback(
    error => {
      if (fresh.current.push(error) > 1) return;
      setTimeout(() => {
        const errors = fresh.current.splice(0).flatMap(({ current }) => current ?? []);
        if (errors.length > 0) scrollToFirst(scroll.current, start.current, errors);
      }, GATHERING_MS);
    },
    [scroll],
  );

  return (
    <Scroller ref={scroll} keyboardShouldPersistTaps="handled" {...props}>
      <View ref={start} collapsable={false} style={styles.start} />
      <RevealContext value={reveal}>{children}</RevealContext>
    </Scroller>
  );
};

/** A ref for an error's view, which is revealed with each new `message`, and at each `attempt`. */
export const useRevealedError = (message, attempt) => {
  const reveal = useContext(RevealContext);
  const view = useRef(null);
  useEffect(() => {
    if (message) reveal?.(view);
  }, [reveal, message, attempt]);
  return view;
};

const styles = StyleSheet.create({ start: { position: 'absolute', top: 0 } });

export default FormScrollView;
