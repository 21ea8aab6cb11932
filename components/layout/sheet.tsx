import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '@/components/ui/text';

import { ScreenFooter } from './screen-footer';
import { ScrollColumn } from './scroll-column';

/** On iOS, a scroll view that may grow would stretch its sheet to the full height. */
export function SheetColumn(props: ScrollViewProps) {
  return <ScrollColumn className="grow-0" {...props} />;
}

interface SheetProps {
  title: string;
  /** A SheetColumn, or a list with the class `grow-0`. */
  children: ReactNode;
  /** Buttons, one of which closes the sheet. */
  footer: ReactNode;
  /** False keeps a stray tap on the backdrop from discarding typed text. */
  closesOnBackdrop?: boolean;
}

/** The content of a transparent modal route. */
export function Sheet({ title, children, footer, closesOnBackdrop = true }: SheetProps) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const closeSheet = () => navigation.goBack();

  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1 justify-end bg-black/60 pt-3">
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={closesOnBackdrop ? closeSheet : undefined}
        className="absolute inset-0 cursor-auto"
      />
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={closeSheet}
        className="w-full max-w-xl shrink self-center rounded-t-sheet border border-b-0 border-card-border bg-card"
        style={{ marginTop: insets.top, paddingBottom: Math.max(insets.bottom, 6) }}
      >
        <Text
          role="heading"
          numberOfLines={2}
          className="px-6 py-4 text-center font-bold text-heading"
        >
          {title}
        </Text>
        {children}
        <ScreenFooter>{footer}</ScreenFooter>
      </View>
    </KeyboardAvoidingView>
  );
}
