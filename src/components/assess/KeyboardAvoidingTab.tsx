import {
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

/** KeyboardAvoidingView needs its distance from the top of the window, which varies with the tabs' header. */
export function KeyboardAvoidingTab({
  children,
}: PropsWithChildren): ReactElement {
  const frameRef = useRef<View>(null);
  const [top, setTop] = useState(0);
  return (
    <View
      ref={frameRef}
      onLayout={() => frameRef.current?.measureInWindow((_, y) => setTop(y))}
      style={styles.fill}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={top}
        style={styles.fill}
      >
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
