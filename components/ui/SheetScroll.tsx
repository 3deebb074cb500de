import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, TextInput, View, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

import { spacing } from '@/constants/theme';

interface SheetScrollProps {
  contentStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The keyboard shrinks a sheet after a field has the focus, so this scrolls that field into view. */
export const SheetScroll = ({ contentStyle, children }: SheetScrollProps) => {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportHeight = useRef(0);

  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () => {
      if (contentRef.current) {
        TextInput.State.currentlyFocusedInput()?.measureLayout(
          contentRef.current,
          (_x, y, _width, height) => {
            const bottom = y + height + spacing.xxxl;
            scrollRef.current?.scrollTo({ y: Math.max(0, bottom - viewportHeight.current) });
          },
        );
      }
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) => {
        viewportHeight.current = nativeEvent.layout.height;
      }}
    >
      <View ref={contentRef} collapsable={false} style={contentStyle}>
        {children}
      </View>
    </ScrollView>
  );
};
